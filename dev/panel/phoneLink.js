import { clear as clearFiles } from 'idb-keyval';
import { create } from 'zustand';
import { NEW_PHONE, PHONE_KEY } from '../preview/phoneState.js';

/** A copy of the state of the simulated phone, which lives in the frame. */
export const usePhone = create(() => NEW_PHONE);

let frame;

/** Called at each load of the frame. While the app has a build error there is no phone in it. */
export function connectPhone({ target }) {
  frame = target;
  const phone = frame.contentWindow.simulatedPhone;
  if (!phone) return;
  usePhone.setState(phone.get());
  phone.subscribe((state) => usePhone.setState(state));
}

export const setPhone = (changes) => frame.contentWindow.simulatedPhone.set(changes);

export function restartApp(changes = {}) {
  setPhone(changes);
  frame.contentWindow.location.reload();
}

export async function reinstallApp() {
  const { src } = frame;
  // The app must be gone first, or it would write again what is being erased.
  await new Promise((resolve) =>
    Object.assign(frame, { src: 'about:blank' }).addEventListener('load', resolve, { once: true }),
  );
  localStorage.clear();
  // The language is the phone's, not the app's.
  const { deviceLanguage } = usePhone.getState();
  localStorage.setItem(PHONE_KEY, JSON.stringify({ state: { deviceLanguage } }));
  await clearFiles();
  frame.src = src;
}

/** The app reads the server's time and its settings again when it comes back on screen. */
export function leaveAndReturn() {
  setPhone({ onScreen: false });
  setPhone({ onScreen: true });
}
