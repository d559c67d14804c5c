import { screen } from '@testing-library/react-native';
import { serverWithOrder } from './orderServer.js';
import { renderApp, tap, wait } from './renderApp.js';

/** The app, opened in the middle of an order with these fields. `config` changes the server's settings. */
export const renderDelivery = (order, config) => renderApp({ server: serverWithOrder(order, config) });

export const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const seesNo = (text) => expect(screen.queryByText(text)).toBeNull();

/** Taps each button after a pause, as a button that has just appeared takes no touch. */
export async function tapInTurn(...names) {
  for (const name of names) {
    await wait(1000);
    await tap(name);
  }
}
