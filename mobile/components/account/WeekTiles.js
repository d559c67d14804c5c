import { useTranslation } from 'react-i18next';
import { useWeekEarnings } from '../../hooks/trips/useTrips.js';
import { Row, StatTile } from '../ui/index.js';

const UNKNOWN = '–';

export function WeekTiles({ onPress }) {
  const { t } = useTranslation('account');
  const { earningsEgp, trips = UNKNOWN } = useWeekEarnings(0).data ?? {};
  return (
    <Row gap="gap">
      <StatTile
        icon="trending-up"
        tone="success"
        label={t('weekEarnings')}
        egp={earningsEgp}
        value={UNKNOWN}
        onPress={onPress}
      />
      <StatTile icon="cube" tone="info" label={t('weekTrips')} value={trips} onPress={onPress} />
    </Row>
  );
}
