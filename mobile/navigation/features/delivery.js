import { DeliveryScreen } from '../../screens/delivery/DeliveryScreen.js';

export { OrderOverlay as Overlay } from '../../screens/offer/OrderOverlay.js';

export const screens = { Delivery: { component: DeliveryScreen } };

export const links = { delivery: () => ({ screen: 'Delivery' }) };
