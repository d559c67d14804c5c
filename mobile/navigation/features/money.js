import { InviteScreen } from '../../screens/invite/InviteScreen.js';
import { PayoutMethodScreen } from '../../screens/transfers/PayoutMethodScreen.js';
import { TransfersScreen } from '../../screens/transfers/TransfersScreen.js';
import { TripScreen } from '../../screens/trips/TripScreen.js';
import { TripsScreen } from '../../screens/trips/TripsScreen.js';
import { PayInScreen } from '../../screens/wallet/PayInScreen.js';
import { WalletScreen } from '../../screens/wallet/WalletScreen.js';
import { WORKING } from '../stages.js';

export { PayInResumer as Overlay } from '../../components/wallet/PayInResumer.js';

export const tabs = { Wallet: WalletScreen };

export const screens = {
  Invite: { component: InviteScreen },
  PayIn: { component: PayInScreen },
  PayoutMethod: { component: PayoutMethodScreen, stages: ['documents', ...WORKING] },
  Transfers: { component: TransfersScreen },
  Trip: { component: TripScreen },
  Trips: { component: TripsScreen },
};

export const links = {
  invite: () => ({ screen: 'Invite' }),
  pay_in: () => ({ screen: 'PayIn' }),
  payout_method: () => ({ screen: 'PayoutMethod' }),
  transfer: () => ({ screen: 'Transfers' }),
  trip: (id) => ({ screen: 'Trip', params: { id } }),
  wallet: () => ({ screen: 'Wallet' }),
};
