import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';

/** `value` runs from 0 to 1, and fills from the side where reading starts. */
export function ProgressBar({ label, value, color = 'accent', height = 8, style }) {
  const { colors, radius } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const bar = { height, borderRadius: radius.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.track, overflow: 'hidden' }, style]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
