import { ActionIcon, Button, Group, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCreateOutline, IoPricetagsOutline, IoTrashOutline } from 'react-icons/io5';
import { confirm, PagedTable, PageHeader, Panel, StatusBadge, UserText, When } from '../../components/index.js';
import { useApiMutation, useAreas, useFormat, useNow, usePagedQuery } from '../../hooks/index.js';
import { PromotionArt } from './PromotionArt.jsx';
import { newPromotion, PromotionDialog } from './PromotionDialog.jsx';

const TONES = { scheduled: 'info', running: 'success', ended: 'neutral' };

function Stage({ promotion: { startsAt, endsAt } }) {
  const { t } = useTranslation('promotions');
  const now = useNow();
  const onceStarted = now < Date.parse(endsAt) ? 'running' : 'ended';
  const stage = now < Date.parse(startsAt) ? 'scheduled' : onceStarted;
  return <StatusBadge tone={TONES[stage]}>{t(`stage.${stage}`)}</StatusBadge>;
}

function Actions({ promotion, onEdit }) {
  const { t } = useTranslation('promotions');
  const title = useFormat().localized(promotion, 'title');
  const remove = useApiMutation('opsDeletePromotion', { done: t('takeDown.done') });

  async function takeDown() {
    const question = { title: t('takeDown.title'), text: t('takeDown.text', { title }), confirmLabel: t('remove') };
    if (await confirm({ ...question, tone: 'danger' })) remove.mutate({ params: { id: promotion.id } });
  }

  return (
    <Group gap={4} wrap="nowrap">
      <ActionIcon aria-label={t('edit')} onClick={() => onEdit(promotion)}>
        <IoCreateOutline size={18} />
      </ActionIcon>
      <ActionIcon color="danger" aria-label={t('remove')} loading={remove.isPending} onClick={takeDown}>
        <IoTrashOutline size={18} />
      </ActionIcon>
    </Group>
  );
}

export function Page() {
  const { t, i18n } = useTranslation('promotions');
  const format = useFormat();
  const now = useNow();
  const { areaName } = useAreas();
  const promotions = usePagedQuery('opsListPromotions');
  const [edited, setEdited] = useState(null);

  const titleOf = (promotion) => (
    <Group gap="sm" wrap="nowrap">
      <PromotionArt art={promotion.art} size={48} />
      <Text size="sm" fw={700}>
        <UserText>{format.localized(promotion, 'title')}</UserText>
      </Text>
    </Group>
  );
  const areasOf = ({ areaIds }) =>
    areaIds.length ? new Intl.ListFormat(i18n.language).format(areaIds.map(areaName).filter(Boolean)) : t('everyArea');

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button leftSection={<IoAdd size={20} />} onClick={() => setEdited(newPromotion(now))}>
          {t('create')}
        </Button>
      </PageHeader>
      <Panel>
        <PagedTable
          query={promotions}
          empty={{ icon: IoPricetagsOutline, title: t('empty.title'), text: t('empty.text') }}
          columns={[
            { accessor: 'art', title: t('fields.title'), render: titleOf },
            { accessor: 'stage', title: t('status'), render: (promotion) => <Stage promotion={promotion} /> },
            { accessor: 'startsAt', title: t('fields.startsAt'), render: ({ startsAt }) => <When at={startsAt} /> },
            { accessor: 'endsAt', title: t('fields.endsAt'), render: ({ endsAt }) => <When at={endsAt} /> },
            { accessor: 'areaIds', title: t('fields.areas'), render: areasOf },
            {
              accessor: 'id',
              title: t('actions'),
              width: 100,
              render: (promotion) => <Actions promotion={promotion} onEdit={setEdited} />,
            },
          ]}
        />
      </Panel>
      {edited && <PromotionDialog promotion={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
