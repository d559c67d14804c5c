import { Pressable } from 'react-native';

const pressedStyle = { opacity: 0.75, transform: [{ scale: 0.985 }] };

/** The base of everything that can be tapped: a button unless given another role, which shows that it was pressed. */
export function Touchable({ style, ...props }) {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />;
}
