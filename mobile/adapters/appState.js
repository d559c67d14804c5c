import { AppState } from 'react-native';

// iOS says 'inactive' under a permission prompt or the control centre, while the app is still on screen.
const isOnScreen = (state) => state !== 'background';

export const appState = {
  isActive: () => isOnScreen(AppState.currentState),

  onChange(listener) {
    let previous = appState.isActive();
    const subscription = AppState.addEventListener('change', (state) => {
      if (isOnScreen(state) === previous) return;
      previous = !previous;
      listener(previous);
    });
    return () => subscription.remove();
  },
};
