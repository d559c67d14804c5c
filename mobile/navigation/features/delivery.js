import { DeliveryScreen } from '../../screens/delivery/DeliveryScreen.js';

export { OrderOverlay as Overlay } from '../../screens/offer/OrderOverlay.js';

export const screens = { Delivery: { component: DeliveryScreen } };

export const links = {
  /** A notification outlives its order, and then leads to that order's receipt. */
  delivery: (id, { delivery }) =>
    id && id !== delivery.store.getState().order?.id ? { screen: 'Trip', params: { id } } : { screen: 'Delivery' },
};
