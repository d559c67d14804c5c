import { Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Mark } from '../components/Mark.jsx';

export function Brand() {
  const { t } = useTranslation('shell');
  return (
    <Group gap="sm" wrap="nowrap">
      <Mark size={42} />
      <div>
        <Text fw={800} lh={1.3}>
          {t('appName')}
        </Text>
        <Text size="xs" c="var(--on-hero-quiet)">
          {t('operations')}
        </Text>
      </div>
    </Group>
  );
}
