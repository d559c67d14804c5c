import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import {
  Card,
  Column,
  DashedRule,
  IconButton,
  LoadingState,
  Money,
  QueryView,
  Row,
  Skeleton,
  Text,
  ValueRow,
} from '../ui/index.js';
import { CHART_HEIGHT, WeekChart } from './WeekChart.js';

/** The `period` is `{ weeksAgo, day }`, with a null day for the whole week. `query` reads that week. */
export function WeekCard({ query, period: { weeksAgo, day: chosen }, today, onChoose }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const week = query.data;
  const day = week?.days.find(({ date }) => date === chosen);

  function title() {
    if (day) return format.day(day.date, today);
    return weeksAgo ? format.dateRange(week.days[0].date, week.days.at(-1).date) : t('week.current');
  }

  const outline = (
    <LoadingState>
      <Skeleton height={CHART_HEIGHT} />
      <Skeleton height={64} />
    </LoadingState>
  );

  return (
    <Card>
      <Row gap="xs">
        <IconButton
          icon="chevron-back"
          label={t('week.earlier')}
          disabled={!week?.hasEarlier}
          onPress={() => onChoose({ weeksAgo: weeksAgo + 1, day: null })}
        />
        <Column grow gap="xxs" align="center" aria-live="polite">
          {week && (
            <>
              <Text variant="label" color="quiet" align="center">
                {title()}
              </Text>
              <Money variant="title" align="center" egp={(day ?? week).earningsEgp} />
            </>
          )}
        </Column>
        <IconButton
          icon="chevron-forward"
          label={t('week.later')}
          disabled={!weeksAgo}
          onPress={() => onChoose({ weeksAgo: weeksAgo - 1, day: null })}
        />
      </Row>
      {week ? (
        <>
          <WeekChart
            days={week.days}
            today={today}
            chosen={day?.date}
            onChoose={(date) => onChoose({ weeksAgo, day: date })}
          />
          <Figures {...(day ?? week)} />
        </>
      ) : (
        <QueryView compact query={query} loading={outline} />
      )}
    </Card>
  );
}

function Figures({ trips, onlineMinutes, perHourEgp, parts }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const styles = useStyles();
  const figures = {
    trips: format.number(trips),
    hours: format.number(Math.round(onlineMinutes / 6) / 10),
    perHour: perHourEgp === null ? '–' : format.number(Math.round(perHourEgp)),
  };
  return (
    <>
      <Row gap="xs" align="flex-start" style={styles.figures}>
        {Object.entries(figures).map(([name, figure]) => (
          <Column key={name} grow gap="xxs" align="center">
            <Text variant="strong">{figure}</Text>
            <Text variant="caption" color="quiet" align="center">
              {t(`week.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
      {parts.length > 1 && (
        <Column gap="sm">
          <DashedRule style={styles.rule} />
          {parts.map(({ type, amountEgp }) => (
            <ValueRow signed key={type} label={t(`wallet:types.${type}`)} egp={amountEgp} />
          ))}
        </Column>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  figures: { padding: space.md, borderRadius: radius.panel, backgroundColor: colors.fill },
  rule: { marginBottom: space.xs },
}));
