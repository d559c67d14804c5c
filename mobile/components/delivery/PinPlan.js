import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.js';
import { framePins } from '../../utils/framePins.js';

const CELL = 28;
const RINGS = [34, 62, 98, 144];

function gridOver({ width, height }) {
  const lines = (length, lineAt) => Array.from({ length: length / CELL + 1 }, (_, index) => lineAt(index * CELL));
  return [...lines(width, (x) => `M${x} 0V${height}`), ...lines(height, (y) => `M0 ${y}H${width}`)].join('');
}

function Ground({ size, pins, targetId }) {
  const { colors, dark } = useTheme();
  const { store, customer, captain, [targetId]: target } = Object.fromEntries(pins.map((pin) => [pin.id, pin]));
  const between = (from, to) => ({ x1: from.x, y1: from.y, x2: to.x, y2: to.y, strokeLinecap: 'round' });
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path d={gridOver(size)} stroke={dark ? colors.track : colors.page} />
      {RINGS.map((r) => (
        <Circle
          key={r}
          cx={target.x}
          cy={target.y}
          r={r}
          fill={colors.accent}
          fillOpacity={0.055}
          stroke={colors.accent}
          strokeOpacity={0.16}
        />
      ))}
      <Line {...between(store, customer)} stroke={colors.card} strokeWidth={9} />
      <Line {...between(store, customer)} stroke={colors.accent} strokeWidth={4} />
      {captain && <Line {...between(captain, target)} stroke={colors.info} strokeWidth={4} strokeDasharray="0.1 9" />}
    </Svg>
  );
}

/** The pins in their true relation, north up, for when there are no tiles. It draws no streets, since it knows none. */
export function PinPlan({ pins, targetId, padding }) {
  const [size, setSize] = useState(null);
  const placed = size ? framePins(pins, size, padding) : [];
  // Pins are moved from the centre, because a mirrored layout would swap east and west.
  const at = ({ x, y }) => ({ transform: [{ translateX: x - size.width / 2 }, { translateY: y - size.height / 2 }] });

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.plan]}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size && <Ground size={size} pins={placed} targetId={targetId} />}
      {placed.map((pin) => (
        <View key={pin.id} style={[styles.pin, at(pin)]}>
          {pin.element}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  pin: { position: 'absolute' },
});
