import { serverWithOrder } from './orderServer.js';
import { renderApp, tap, wait } from './renderApp.js';

/** The app, opened in the middle of an order with these fields. */
export const renderDelivery = (order, options) => renderApp({ server: serverWithOrder(order), ...options });

/** Taps each button after a pause, as a button that has just appeared takes no touch. */
export async function tapInTurn(...names) {
  for (const name of names) {
    await wait(1000);
    await tap(name);
  }
}
