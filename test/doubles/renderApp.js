import { Providers } from '@sekka/mobile/components/shell/Providers.js';
import { Gate } from '@sekka/mobile/navigation/Gate.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { buildServices, elapse } from './startServices.js';

/** Does something to the phone or the server, and lets the app catch up with it. */
export async function happen(event) {
  await act(async () => {
    event?.();
    await elapse();
  });
  // What that has drawn may ask for data of its own.
  await act(() => elapse(1));
}

export async function wait(ms) {
  await act(() => elapse(ms));
  await happen();
}

export async function tap(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await happen(() => fireEvent.press(target));
}

export const type = (label, text) => happen(() => fireEvent.changeText(screen.getByLabelText(label), text));

/**
 * Opens the whole app, or only `ui` among its providers. It takes the options of `buildServices` and gives what that
 * gives, with `restart()`, which closes the app and opens it again on the same phone.
 */
export async function renderApp({ ui = <Gate />, ...options } = {}) {
  const app = buildServices(options);
  const { unmount } = render(<Providers services={app.services}>{ui}</Providers>);
  await happen(app.services.start);

  async function restart() {
    unmount();
    await app.services.stop();
    return renderApp({ ui, phone: app.phone, server: app.server });
  }

  return { ...app, restart };
}
