import { Group, Stack, Text } from '@mantine/core';
import { isOlder } from '@sekka/core/rules/gate.js';
import { useTranslation } from 'react-i18next';
import { QueryView, StatusBadge } from '../../components/index.js';
import { useApiQuery } from '../../hooks/index.js';

/** An app that sends no version number is this release, since every later one sends its own. */
const FIRST_VERSION = '1.0.0';

function Counts({ versions, minVersion }) {
  const { t } = useTranslation('appVersions');
  const hasMinimum = /^\d+\.\d+\.\d+$/.test(minVersion);
  const isBlocked = ({ version }) => hasMinimum && isOlder(version ?? FIRST_VERSION, minVersion);
  const blocked = versions.filter(isBlocked).reduce((sum, { captains }) => sum + captains, 0);
  if (!versions.length) return <Text size="sm">{t('none')}</Text>;
  return (
    <>
      <Group gap="xs">
        {versions.map((row) => (
          <StatusBadge key={row.version} tone={isBlocked(row) ? 'danger' : 'neutral'}>
            {t('captains', { version: row.version ?? FIRST_VERSION, count: row.captains })}
          </StatusBadge>
        ))}
      </Group>
      <Text size="sm" role="status" c={blocked ? 'var(--danger)' : 'dimmed'}>
        {blocked ? t('blocked', { count: blocked }) : t('noneBlocked')}
      </Text>
    </>
  );
}

/** Who runs which version, and whom the minimum that is being typed would stop. */
export function AppVersions({ minVersion }) {
  const { t } = useTranslation('appVersions');
  return (
    <Stack gap="xs" mb="md">
      <Text size="sm" fw={700}>
        {t('title')}
      </Text>
      <QueryView query={useApiQuery('opsListAppVersions')}>
        {({ versions }) => <Counts versions={versions} minVersion={minVersion?.trim()} />}
      </QueryView>
    </Stack>
  );
}
