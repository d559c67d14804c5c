import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useHasNetwork, useLive } from '../../hooks/useAppData.js';
import { Icon, Row, Text } from '../ui/index.js';

/** Marks the figures under it, with their time, while they cannot be brought up to date. */
export function SavedDataLine() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const format = useFormat();
  const hasNetwork = useHasNetwork();
  const savedAt = useLive(({ error, updatedAt }) => (error || !hasNetwork) && updatedAt);
  if (!savedAt) return null;
  return (
    <Row gap="xs" justify="center">
      <Icon name="time-outline" size={16} color="quiet" />
      <Text variant="tag" color="quiet" style={{ flexShrink: 1 }}>
        {t('savedData', { time: format.dateTime(savedAt, clock.now()) })}
      </Text>
    </Row>
  );
}
