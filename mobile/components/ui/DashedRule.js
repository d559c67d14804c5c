import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.js';

/** Drawn in SVG, because iOS cannot dash one side of a border. */
export function DashedRule({ style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          y1={1}
          x2="100%"
          y2={1}
          stroke={colors.outline}
          strokeOpacity={0.4}
          strokeWidth={1.25}
          strokeDasharray="5 5"
        />
      </Svg>
    </View>
  );
}
