import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { Icon } from './Icon.js';
import { tones } from './tones.js';

/** With no icon and no tone it stands for a kind of thing that this version does not know. */
export function IconTile({ icon = 'ellipsis-horizontal', tone = 'neutral', size = 48, round, style }) {
  const { colors } = useTheme();
  const { color, wash } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size / (round ? 2 : 3), backgroundColor: colors[wash] };
  return (
    <View style={[shape, { alignItems: 'center', justifyContent: 'center' }, style]}>
      <Icon name={icon} size={size / 2} color={tone === 'accent' ? 'accentIcon' : color} />
    </View>
  );
}
