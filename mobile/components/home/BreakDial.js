import { MINUTE, SECOND } from '@sekka/core/rules/time.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { useCountdown } from '../../hooks/useCountdown.js';
import { Icon, Text } from '../ui/index.js';

const SIZE = 104;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 4, strokeWidth: 7, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

export function BreakDial({ endsAt, plannedMin }) {
  const format = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  const leftMs = Math.min(useCountdown(endsAt) * SECOND, plannedMin * MINUTE);
  return (
    <View style={styles.dial}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={[StyleSheet.absoluteFill, styles.fromTheTop]}>
        <Circle {...RING} stroke={colors.track} />
        <Circle
          {...RING}
          stroke={colors.info}
          strokeLinecap="round"
          strokeDasharray={[(AROUND * leftMs) / (plannedMin * MINUTE), AROUND]}
        />
      </Svg>
      <Icon name="cafe" size={20} color="info" />
      <Text role="timer" tabular variant="heading" allowFontScaling={false}>
        {format.countdown(leftMs)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  dial: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: space.sm,
  },
  fromTheTop: { transform: [{ rotate: '-90deg' }] },
}));
