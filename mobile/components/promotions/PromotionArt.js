import { brand, palettes } from '@sekka/core/design/tokens.js';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const { orange, ink, white } = brand;
const { warning: amber, success: mint, info: lilac, accentText: peach } = palettes.dark;

/** Each picture's ground is the same in both themes, and light enough for near-black words. */
export const GROUNDS = { clock: orange, gift: lilac, helmet: amber, coins: mint, fuel: peach };

const SUBJECTS = {
  clock: (
    <>
      <Path d="M60 34v-9M86 42l6-7" />
      <Rect x={50} y={17} width={20} height={10} rx={4} fill={amber} />
      <Circle cx={60} cy={68} r={34} fill={white} />
      <Path d="M60 68V45a23 23 0 0 1 20 34z" fill={amber} />
      <Path d="M36 68h4M60 92v-4M43 51l3 3M43 85l3-3" />
    </>
  ),
  gift: (
    <>
      <Path d="M60 46C52 22 34 24 37 36q3 9 23 10c8-24 26-22 23-10q-3 9-23 10z" fill={orange} />
      <Rect x={31} y={58} width={58} height={42} rx={6} fill={white} />
      <Rect x={25} y={46} width={70} height={17} rx={5} fill={white} />
      <Path d="M53 46h14v54H53z" fill={orange} />
    </>
  ),
  helmet: (
    <>
      <Path d="M22 68c0-26 17-42 39-42 20 0 34 13 37 32l3 24q1 14-13 14L34 90q-12-4-12-22z" fill={orange} />
      <Path d="M96 50H66q-11 0-11 10t11 12l34 4z" fill={white} />
      <Path d="M34 56q4-15 19-19M82 57l-5 9M88 85h4" />
      <Circle cx={43} cy={72} r={5} fill={white} />
    </>
  ),
  coins: (
    <>
      {[86, 73, 60, 47].map((y, coin) => (
        <Rect key={y} x={18 + (coin % 2) * 4} y={y} width={44} height={13} rx={6} fill={white} />
      ))}
      <Circle cx={77} cy={73} r={26} fill={amber} />
      <Path d="M77 60l4 8 9 1-6 7 1 9-8-4-8 4 1-9-6-7 9-1z" fill={orange} />
      <Path d="M42 36V20M35 27l7-7 7 7" />
    </>
  ),
  fuel: (
    <>
      <Path d="M74 62h5q5 0 5 6v14a7 7 0 0 0 14 0V50L87 38" />
      <Rect x={28} y={24} width={46} height={72} rx={8} fill={white} />
      <Rect x={37} y={33} width={28} height={17} rx={4} fill={mint} />
      <Path d="M51 60q9 11 9 16a9 8 0 0 1-18 0q0-5 9-16z" fill={orange} />
      <Rect x={22} y={92} width={58} height={9} rx={4} fill={white} />
    </>
  ),
};

export function PromotionArt({ art, size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Circle cx={60} cy={62} r={56} fill={white} opacity={0.28} />
        <Path d="M15 14l2 7 7 2-7 2-2 7-2-7-7-2 7-2zM107 94l2 5 5 2-5 2-2 5-2-5-5-2 5-2z" fill={white} />
        <G fill="none" stroke={ink} strokeWidth={3.2} strokeLinecap="round" strokeLinejoin="round">
          {SUBJECTS[art]}
        </G>
      </Svg>
    </View>
  );
}
