import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext.js';

/** Each of these redraws its caller only when the part that it selects changes. */

export const useSession = (select) => useStore(useServices().session.store, select);

/** `useLive((live) => live.offer)`; services/work/live.js has the parts. */
export const useLive = (select) => useStore(useServices().live.store, select);

/** Whether the captain has an order to finish, or one whose last steps the server has yet to hear of. */
export const useHasOrder = () =>
  useStore(useServices().delivery.store, ({ phase, isOpenOnServer }) => isOpenOnServer || phase === 'active');

/** The signed-in captain. It is never null on a screen that needs a sign-in. */
export const useCaptain = () => useLive((live) => live.captain);

/** The server's settings for the app. They are loaded before any screen is shown, so this is never null there. */
export const useConfig = () => useStore(useServices().config.store, (state) => state.config);

/** `{ language, theme }`. Change them with `preferences.choose`. */
export const usePreferences = () => useStore(useServices().preferences.store);

/** Whether the server can be reached, not whether the captain is taking orders. */
export const useHasNetwork = () => useStore(useServices().connectivity.store, (state) => state.online);

/** 'offline', 'online', 'on_break' or 'on_delivery', counting a wish to go offline that the server has yet to hear. */
export const useAvailability = () => useStore(useServices().availability.store, (state) => state.availability);
