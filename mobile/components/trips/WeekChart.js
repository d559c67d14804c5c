import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { Text, Touchable } from '../ui/index.js';

const BAR = { tallest: 96, shortest: 4 };

/** A bar for each day, from Sunday. Tapping one chooses it, and tapping it again chooses none. */
export function WeekChart({ days, today, chosen, onChoose }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const styles = useStyles();
  const best = Math.max(1, ...days.map(({ earningsEgp }) => earningsEgp));

  return (
    <View style={styles.chart}>
      {days.map(({ date, earningsEgp }, weekday) => {
        const isChosen = date === chosen;
        const isLit = chosen ? isChosen : earningsEgp > 0;
        const height = earningsEgp && Math.max(BAR.shortest, (BAR.tallest * earningsEgp) / best);
        const figure = earningsEgp > 0 ? String(Math.round(earningsEgp)) : '';
        const name = t(`weekdays.${weekday}`);
        return (
          <Touchable
            key={date}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={`${figure} ${name}, ${format.day(date)}, ${format.money(earningsEgp)}`.trim()}
            style={styles.day}
            onPress={() => onChoose(isChosen ? null : date)}
          >
            <Text variant="tag" color={isLit ? 'text' : 'quiet'} maxFontSizeMultiplier={1}>
              {figure}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, isLit && styles.lit, { height }]} />
            </View>
            <Text
              variant="caption"
              style={date === today && styles.today}
              color={date === today ? 'accentText' : 'quiet'}
              maxFontSizeMultiplier={1}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export const CHART_HEIGHT = BAR.tallest + 48;

const useStyles = makeStyles(({ colors, space }) => ({
  // The chart reaches the card's edges, so that seven tap targets fit on a small phone.
  chart: { height: CHART_HEIGHT, flexDirection: 'row', marginHorizontal: -space.md },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  track: {
    width: '60%',
    height: BAR.tallest,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 9,
    backgroundColor: colors.fill,
  },
  bar: { borderTopLeftRadius: 9, borderTopRightRadius: 9, backgroundColor: colors.outline },
  today: { textDecorationLine: 'underline' },
  lit: { backgroundColor: colors.accent },
}));
