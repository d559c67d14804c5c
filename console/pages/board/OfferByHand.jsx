import { Alert, Button, Divider, Modal, Stack, Text } from '@mantine/core';
import { SECOND } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { ListRow, QueryView, StatusBadge, UserText } from '../../components/index.js';
import { useApiMutation, useApiQuery, useAreas, useFormat } from '../../hooks/index.js';
import { captainIcon } from './looks.js';

function CaptainRow({ captain, order, children }) {
  const { t } = useTranslation('board');
  const format = useFormat();
  const { areaName } = useAreas();
  const { name, km, vehicleType, checkedIn, areaId, reason } = captain;
  const facts = [
    km !== null && format.km(km),
    t(`vehicle.${vehicleType}`),
    checkedIn && t('checkedIn'),
    areaId !== order.areaId && areaName(areaId),
  ];
  return (
    <ListRow
      component="div"
      py={4}
      style={{ cursor: 'default' }}
      icon={captainIcon(captain)}
      tone={reason ? 'neutral' : 'success'}
      title={<UserText>{name}</UserText>}
      meta={facts.filter(Boolean).join(' · ')}
    >
      {children}
    </ListRow>
  );
}

function Captains({ captains, order, onOffered }) {
  const { t } = useTranslation('board');
  const offer = useApiMutation('opsOfferOrder', { done: t('byHand.done'), onSuccess: onOffered });
  const candidates = captains.filter(({ reason }) => !reason);
  const others = captains.filter(({ reason }) => reason);
  return (
    <Stack gap={0}>
      {!candidates.length && <Alert color="warning">{t('byHand.nobody')}</Alert>}
      {candidates.map((captain) => (
        <CaptainRow key={captain.id} captain={captain} order={order}>
          <Button
            size="sm"
            aria-label={t('byHand.offerTo', { name: captain.name })}
            disabled={offer.isPending}
            onClick={() => offer.mutate({ params: { id: order.id }, body: { captainId: captain.id } })}
          >
            {t('byHand.offer')}
          </Button>
        </CaptainRow>
      ))}
      {others.length > 0 && <Divider my="xs" label={t('byHand.others')} />}
      {others.map((captain) => (
        <CaptainRow key={captain.id} captain={captain} order={order}>
          <StatusBadge>{t(`byHand.reasons.${captain.reason}`)}</StatusBadge>
        </CaptainRow>
      ))}
    </Stack>
  );
}

/** A dialog in which staff choose the captain that a waiting order is offered to. */
export function OfferByHand({ order, onClose }) {
  const { t } = useTranslation('board');
  const query = useApiQuery(
    'opsListCandidates',
    { params: { id: order.id } },
    { refetchInterval: 5 * SECOND, gcTime: 0 },
  );
  return (
    <Modal
      opened
      size="lg"
      title={t('orders:act.offer.title')}
      closeButtonProps={{ 'aria-label': t('back') }}
      onClose={onClose}
    >
      <Text c="dimmed" size="sm" mb="sm">
        {t('byHand.hint')}
      </Text>
      <QueryView query={query}>
        {({ items }) => <Captains captains={items} order={order} onOffered={onClose} />}
      </QueryView>
    </Modal>
  );
}
