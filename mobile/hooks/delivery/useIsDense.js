import { useWindowDimensions } from 'react-native';

/** Below this height, a long address at the usual sizes would push Call or the cash out of view. */
const ROOMY_HEIGHT = 820;

/** Whether an order's screens should use their tighter layout. Large text counts as a shorter screen. */
export function useIsDense() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
