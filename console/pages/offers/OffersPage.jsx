import { ActionIcon, Button, Group, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCreateOutline, IoPricetagsOutline, IoTrashOutline } from 'react-icons/io5';
import { confirm, PagedTable, PageHeader, Panel, StatusBadge, UserText, When } from '../../components/index.js';
import { useApiMutation, useAreas, useFormat, useNow, usePagedQuery } from '../../hooks/index.js';
import { OfferArt } from './OfferArt.jsx';
import { newOffer, OfferDialog } from './OfferDialog.jsx';

const TONES = { scheduled: 'info', running: 'success', ended: 'neutral' };

function Stage({ offer: { startsAt, endsAt } }) {
  const { t } = useTranslation('offers');
  const now = useNow();
  const onceStarted = now < Date.parse(endsAt) ? 'running' : 'ended';
  const stage = now < Date.parse(startsAt) ? 'scheduled' : onceStarted;
  return <StatusBadge tone={TONES[stage]}>{t(`stage.${stage}`)}</StatusBadge>;
}

function Actions({ offer, onEdit }) {
  const { t } = useTranslation('offers');
  const title = useFormat().localized(offer, 'title');
  const remove = useApiMutation('opsDeletePromotion', { done: t('takeDown.done') });

  async function takeDown() {
    const question = { title: t('takeDown.title'), text: t('takeDown.text', { title }), confirmLabel: t('remove') };
    if (await confirm({ ...question, tone: 'danger' })) remove.mutate({ params: { id: offer.id } });
  }

  return (
    <Group gap={4} wrap="nowrap">
      <ActionIcon aria-label={t('edit')} onClick={() => onEdit(offer)}>
        <IoCreateOutline size={18} />
      </ActionIcon>
      <ActionIcon color="danger" aria-label={t('remove')} loading={remove.isPending} onClick={takeDown}>
        <IoTrashOutline size={18} />
      </ActionIcon>
    </Group>
  );
}

export function Page() {
  const { t, i18n } = useTranslation('offers');
  const format = useFormat();
  const now = useNow();
  const { areaName } = useAreas();
  const offers = usePagedQuery('opsListPromotions');
  const [edited, setEdited] = useState(null);

  const titleOf = (offer) => (
    <Group gap="sm" wrap="nowrap">
      <OfferArt art={offer.art} size={48} />
      <Text size="sm" fw={700}>
        <UserText>{format.localized(offer, 'title')}</UserText>
      </Text>
    </Group>
  );
  const areasOf = ({ areaIds }) =>
    areaIds.length ? new Intl.ListFormat(i18n.language).format(areaIds.map(areaName).filter(Boolean)) : t('everyArea');

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button leftSection={<IoAdd size={20} />} onClick={() => setEdited(newOffer(now))}>
          {t('create')}
        </Button>
      </PageHeader>
      <Panel>
        <PagedTable
          query={offers}
          empty={{ icon: IoPricetagsOutline, title: t('empty.title'), text: t('empty.text') }}
          columns={[
            { accessor: 'art', title: t('fields.title'), render: titleOf },
            { accessor: 'stage', title: t('status'), render: (offer) => <Stage offer={offer} /> },
            { accessor: 'startsAt', title: t('fields.startsAt'), render: ({ startsAt }) => <When at={startsAt} /> },
            { accessor: 'endsAt', title: t('fields.endsAt'), render: ({ endsAt }) => <When at={endsAt} /> },
            { accessor: 'areaIds', title: t('fields.areas'), render: areasOf },
            {
              accessor: 'id',
              title: t('actions'),
              width: 100,
              render: (offer) => <Actions offer={offer} onEdit={setEdited} />,
            },
          ]}
        />
      </Panel>
      {edited && <OfferDialog offer={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
