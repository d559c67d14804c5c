import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';

/**
 * Gives what leaves this screen, or nothing at the bottom of the stack. It is safe to call when a slow reply arrives: a
 * captain who has already left is not taken back a second screen.
 */
export function useWayBack() {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(({ routes }) => routes[0].key === key);
  return isFirst ? undefined : () => void (navigation.isFocused() && navigation.goBack());
}
