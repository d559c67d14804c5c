import { mark } from '@sekka/core/design/mark.js';
import { brand } from '@sekka/core/design/tokens.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

export function Mark({ size = 88, style }) {
  const { t } = useTranslation();
  const { grid, corner, road, lane, door } = mark;
  return (
    <View accessible role="img" aria-label={t('appName')} style={[{ width: size, height: size }, style]}>
      <Svg width={size} height={size} viewBox={`0 0 ${grid} ${grid}`}>
        <Rect width={grid} height={grid} rx={corner} fill={brand.orange} />
        <G fill="none" strokeLinecap="round">
          <Path d={road.d} stroke={brand.ink} strokeWidth={road.width} />
          <Path d={road.d} stroke={brand.white} strokeWidth={lane.width} strokeDasharray={lane.dashes} />
        </G>
        <Circle {...door} fill={brand.white} />
      </Svg>
    </View>
  );
}
