import { Button, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { confirm, StatusBadge } from '../../components/index.js';
import { useApiMutation, useFormat } from '../../hooks/index.js';

/** Where a cash difference stands, and the decisions that are left. */
export function CashDecision({ difference: { id, status, shortfallEgp } }) {
  const { t } = useTranslation('cash');
  const amount = useFormat().money(shortfallEgp);
  const release = useApiMutation('opsReleaseCashDifference', { done: t('saved') });
  const uphold = useApiMutation('opsUpholdCashDifference', { done: t('saved') });

  async function accept() {
    const question = { title: t('release.title', { amount }), text: t('release.text') };
    if (!shortfallEgp || (await confirm(question))) release.mutate({ params: { id } });
  }

  return (
    <Group gap={6}>
      {status !== 'open' && (
        <StatusBadge tone={status === 'released' ? 'success' : 'neutral'}>{t(`statuses.${status}`)}</StatusBadge>
      )}
      {status !== 'released' && (
        <Button size="xs" variant="light" loading={release.isPending} onClick={accept}>
          {t('release.action')}
        </Button>
      )}
      {status === 'open' && shortfallEgp > 0 && (
        <Button
          size="xs"
          variant="default"
          loading={uphold.isPending}
          onClick={() => uphold.mutate({ params: { id } })}
        >
          {t('uphold')}
        </Button>
      )}
    </Group>
  );
}
