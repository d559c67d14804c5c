import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../context/ThemeContext.js';

const POINTS_ALONG_THE_LINE = /^(?:(?:arrow|chevron|caret)-(?:back|forward|undo|redo)|return-|send|log-|exit|enter)/;
const mirrored = { transform: [{ scaleX: -1 }] };

/** An Ionicon, hidden from screen readers: the control around it has the label. Arrows mirror in Arabic. */
export function Icon({ name, size, color = 'text', style }) {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size ?? theme.size.icon}
      color={theme.colors[color]}
      style={[theme.isRtl && POINTS_ALONG_THE_LINE.test(name) && mirrored, style]}
    />
  );
}
