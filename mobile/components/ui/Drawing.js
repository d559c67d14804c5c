import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.js';

/** What stands on the road in each drawing. Shapes are outlined in ink unless they say otherwise. */
const subjects = {
  empty: ({ accent, card }) => (
    <>
      <Path d="M100 58V42M119 60l8-13M81 60l-8-13" />
      <Rect x={64} y={76} width={72} height={52} rx={6} fill={card} />
      <Path d="M64 74h36l-10 20H52zM136 74h-36l10 20h38z" fill={accent} />
      <Path d="M76 116h14" />
    </>
  ),
  error: ({ accent, card }) => (
    <>
      <Path d="M93 42q7-8 14 0l23 76H70z" fill={accent} />
      <Path d="M85 69h30l7 23H78z" fill={card} />
      <Rect x={58} y={117} width={84} height={11} rx={5} fill={card} />
      <Path d="M126 46l9-9M132 60l12-3M74 46l-9-9" />
    </>
  ),
  offline: ({ accent, card, onAccent }) => (
    <>
      <Rect x={54} y={106} width={17} height={22} rx={5} fill={accent} />
      {[88, 68, 44].map((y, bar) => (
        <Rect key={y} x={79 + bar * 25} y={y} width={17} height={128 - y} rx={5} fill={card} />
      ))}
      <Circle cx={72} cy={54} r={19} fill={accent} />
      <Path d="M65 47l14 14M79 47L65 61" stroke={onAccent} />
    </>
  ),
  maintenance: ({ accent, card }) => (
    <>
      <Path d="M68 96l-8 32M68 96l8 32M132 96l-8 32M132 96l8 32M100 34v-8M83 41l-6-6M117 41l6-6" />
      <Path d="M89 68V56a11 11 0 0 1 22 0v12" fill={accent} />
      <Rect x={46} y={68} width={108} height={28} rx={7} fill={card} />
      <Path d="M70 68h15L71 96H56zM100 68h15l-14 28H86zM130 68h15l-14 28h-15z" fill={accent} />
    </>
  ),
  permission: ({ accent, card }) => (
    <>
      <Path d="M100 32q18 12 38 13v33q0 34-38 50-38-16-38-50V45q20-1 38-13z" fill={card} />
      <Path d="M91 74v-7a9 9 0 0 1 18 0v7" />
      <Rect x={83} y={74} width={34} height={26} rx={7} fill={accent} />
    </>
  ),
  location: ({ accent, card }) => (
    <>
      <Path d="M100 128C80 104 67 88 67 68a33 33 0 0 1 66 0c0 20-13 36-33 60z" fill={accent} />
      <Circle cx={100} cy={68} r={13} fill={card} />
      <Path d="M146 52q6 16 0 32M54 52q-6 16 0 32" />
    </>
  ),
  camera: ({ accent, card }) => (
    <>
      <Path d="M80 62l7-13h26l7 13" fill={accent} />
      <Rect x={52} y={62} width={96} height={66} rx={14} fill={card} />
      <Circle cx={100} cy={95} r={21} fill={accent} />
      <Circle cx={100} cy={95} r={8} fill={card} />
      <Path d="M131 76h4M136 48l4-10M148 53l9-6" />
    </>
  ),
  notifications: ({ accent, card }) => (
    <>
      <Circle cx={100} cy={112} r={12} fill={card} />
      <Path d="M100 40c18 0 28 14 28 32 0 22 10 26 10 36H62c0-10 10-14 10-36 0-18 10-32 28-32z" fill={accent} />
      <Path d="M100 40v-8M136 42q9 10 10 24M64 42q-9 10-10 24" />
    </>
  ),
  review: ({ accent, card, onAccent }) => (
    <>
      <Rect x={60} y={36} width={70} height={92} rx={11} fill={card} />
      <Circle cx={82} cy={60} r={8} fill={accent} />
      <Path d="M100 55h16M100 66h10M75 86h30M75 99h22M75 112h14" />
      <Circle cx={131} cy={105} r={23} fill={accent} />
      <Path d="M131 93v13l8 5" stroke={onAccent} />
    </>
  ),
  success: ({ accent, onAccent }) => (
    <>
      <Circle cx={100} cy={88} r={40} fill={accent} />
      <Path d="M82 89l13 13 24-27" stroke={onAccent} strokeWidth={8} />
      <Path d="M100 34V24M130 42l6-8M70 42l-6-8M150 64l9-4M50 64l-9-4" />
    </>
  ),
};

/** The pictures of the app's states, each standing on the road of the mark. */
export function Drawing({ name, width = 200 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 200 150">
        <Path d="M47 132a74 74 0 1 1 106 0z" fill={colors.accent} opacity={0.14} />
        <G fill="none" stroke={colors.text} strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M14 62h20M6 74h14M168 40h18M178 52h16" stroke={colors.outline} opacity={0.35} />
          <Path d="M24 136h152" strokeWidth={15} />
          <Path d="M30 136h142" stroke={colors.card} strokeWidth={2.2} strokeDasharray="8 11" />
          {subjects[name](colors)}
        </G>
      </Svg>
    </View>
  );
}
