import { space } from '@sekka/core/design/tokens.js';
import { View } from 'react-native';

const growing = { flex: 1, minWidth: 0 };

/** Children from start to end. `gap` is a step of the space scale, and `grow` takes the room that is left. */
export function Row({ gap = 'md', align = 'center', justify, wrap, grow, style, ...props }) {
  const layout = { flexDirection: 'row', gap: space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, wrap && { flexWrap: 'wrap' }, grow && growing, style]} {...props} />;
}

/** Children from top to bottom. */
export function Column({ gap = 'md', align, justify, grow, style, ...props }) {
  return (
    <View
      style={[{ gap: space[gap], alignItems: align, justifyContent: justify }, grow && growing, style]}
      {...props}
    />
  );
}
