import { demandLevel } from '@sekka/core/rules/dispatch/demand.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { Card, Column, Hint, Text } from '../ui/index.js';

const CHART_HEIGHT = 44;
const LABELLED_HOURS = [0, 6, 12, 18];

/** A weekday's usual orders in each of its 24 hours. */
export function BusyHours({ date, rates }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const styles = useStyles();
  const peak = Math.max(...rates);
  const workingRates = rates.filter(Boolean);
  const barOf = (rate) => [
    styles.bar,
    demandLevel(rate, workingRates) === 'busy' && styles.busy,
    { height: Math.max(3, (CHART_HEIGHT * rate) / peak) },
  ];
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="strong">{t('demand.peak', { hour: format.hour(rates.indexOf(peak)) })}</Text>
        <Hint variant="caption">{t('demand.source', { weekday: format.weekday(date) })}</Hint>
      </Column>
      <Column gap="xs" aria-hidden>
        <View style={styles.bars}>
          {rates.map((rate, hour) => (
            <View key={hour} style={barOf(rate)} />
          ))}
        </View>
        <View style={styles.bars}>
          {LABELLED_HOURS.map((hour) => (
            <Column key={hour} grow>
              <Hint variant="caption">{format.hour(hour)}</Hint>
            </Column>
          ))}
        </View>
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: 4, backgroundColor: colors.track },
  busy: { backgroundColor: colors.accent },
}));
