import Ionicons from '@expo/vector-icons/Ionicons';
import { MOTORBIKE } from '@sekka/core/design/motorbike.js';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.js';

const POINTS_ALONG_THE_LINE = /^(?:(?:arrow|chevron|caret)-(?:back|forward|undo|redo)|return-|send|log-|exit|enter)/;
const mirrored = { transform: [{ scaleX: -1 }] };

function Motorbike({ size, color, style }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={MOTORBIKE.viewBox} style={StyleSheet.flatten(style)}>
      <Path d={MOTORBIKE.body} fill={color} />
      <Path d={MOTORBIKE.lines} fill="none" stroke={color} {...MOTORBIKE.stroke} />
    </Svg>
  );
}

/** An Ionicon or our motorbike, hidden from screen readers: the control around it has the label. Arrows mirror in Arabic. */
export function Icon({ name, size, color = 'text', style }) {
  const theme = useTheme();
  const Glyph = name === 'motorbike' ? Motorbike : Ionicons;
  return (
    <Glyph
      aria-hidden
      name={name}
      size={size ?? theme.size.icon}
      color={theme.colors[color]}
      style={[theme.isRtl && POINTS_ALONG_THE_LINE.test(name) && mirrored, style]}
    />
  );
}
