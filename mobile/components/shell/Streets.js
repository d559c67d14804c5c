import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const LANES = [
  'M96 -10 120 230M134 -10 146 62M152 150l14 80M172 -10l6 48M236 -10l-6 50M282 -10 262 230M326 -10 306 230M372 -10 350 230',
  'M84 28 410 8M92 74l58-6M250 62l160-12M254 150l156 16M100 160l54-8M96 200l314 4M0 30l30-4M0 168l34 4M14 -10 4 230',
].join('');
const AVENUES = 'M-10 116 410 96M200 106 118 -10M200 106 318 -10M200 106 112 230M200 106 300 230';
const RIVER = 'M66 -10C84 40 44 76 54 122s30 64 16 108';
const GARDENS = 'M330 16l34-2-3 34-34 3zM276 111l34-2-4 41-33-3z';

/** A drawing of a square by the river, with its avenues, that fades into the card. It stands for no real place. */
export const Streets = memo(function Streets({ colors, isNight }) {
  const fade = useId();
  const road = isNight ? colors.track : colors.card;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 212" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.55" stopColor={colors.card} stopOpacity={0} />
            <Stop offset="0.94" stopColor={colors.card} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width={400} height={212} fill={isNight ? colors.page : colors.track} opacity={0.7} />
        <Path d={GARDENS} fill={colors.success} opacity={0.14} />
        <G fill="none">
          <Path d={RIVER} stroke={colors.info} strokeOpacity={0.14} strokeWidth={34} />
          <Path d={LANES} stroke={road} strokeWidth={3} />
          <Path d={AVENUES} stroke={road} strokeWidth={9} />
        </G>
        <Circle cx={200} cy={106} r={34} fill={road} />
        <Rect width={400} height={213} fill={`url(#${fade})`} />
      </Svg>
    </View>
  );
});
