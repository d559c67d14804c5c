import { Button, Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { EMERGENCY_KINDS } from '@sekka/core/contract/ops/alerts.js';
import { useTranslation } from 'react-i18next';
import {
  IoCard,
  IoChatbox,
  IoCloudOffline,
  IoHourglass,
  IoMedkit,
  IoPeople,
  IoPersonRemove,
  IoServer,
  IoStorefront,
  IoWarning,
} from 'react-icons/io5';
import { Ago, CaptainLink, confirm, Panel, Phone, StatusBadge } from '../../components/index.js';
import { useApiMutation, useAreas, useFormat, useOpen } from '../../hooks/index.js';
import { LastPosition } from './LastPosition.jsx';

const ICONS = {
  emergency: IoWarning,
  accident: IoMedkit,
  order_silent: IoCloudOffline,
  order_late: IoHourglass,
  order_unassigned: IoHourglass,
  two_captains: IoPeople,
  store_not_ready: IoStorefront,
  order_not_returned: IoStorefront,
  wait_unconfirmed: IoHourglass,
  sms_budget_spent: IoChatbox,
  sms_budget_low: IoChatbox,
  payout_failed: IoCard,
  deletion_request: IoPersonRemove,
};

export function AlertCard({ alert, ...props }) {
  const { t } = useTranslation('alerts');
  const { dateTime } = useFormat();
  const { areaName } = useAreas();
  const open = useOpen();
  const resolve = useApiMutation('opsResolveAlert');
  const { id, kind, captainId, captainName, captainPhone, orderId, areaId, lat, createdAt, resolvedAt } = alert;
  const isEmergency = EMERGENCY_KINDS.includes(kind);
  const isAboutSystem = kind.endsWith('_failing');
  const Icon = isAboutSystem ? IoServer : ICONS[kind];

  async function markHandled() {
    if (!isEmergency || (await confirm({ title: t('safe.title'), text: t('safe.text') })))
      resolve.mutate({ params: { id } });
  }

  return (
    <Panel aria-label={t(`kinds.${kind}.title`)} {...props}>
      <Group align="flex-start">
        <ThemeIcon variant="light" color={isEmergency ? 'danger' : 'warning'} size={48} radius="lg">
          <Icon size={24} />
        </ThemeIcon>
        <Stack gap={4} flex="1 1 240px">
          <Title order={2} size="h3">
            {t(`kinds.${kind}.title`)}
          </Title>
          <Group gap="4px 14px">
            {captainId && <CaptainLink id={captainId} name={captainName} />}
            {captainPhone && <Phone number={captainPhone} />}
            {areaId && <span>{areaName(areaId)}</span>}
            <Ago at={createdAt} />
          </Group>
          {lat !== null && <LastPosition position={alert} at={alert.positionAt} />}
          <Text size="sm" c="dimmed">
            {t(`kinds.${kind}.advice`)}
          </Text>
        </Stack>
        <Group gap="xs">
          {isEmergency && (
            <Button variant="default" onClick={() => open(`/support?captain=${captainId}`)}>
              {t('captains:chat')}
            </Button>
          )}
          {isAboutSystem && (
            <Button variant="default" onClick={() => open('/system')}>
              {t('system:open')}
            </Button>
          )}
          {orderId && (
            <Button variant="default" onClick={() => open(`/orders/${orderId}`)}>
              {t('orders:open')}
            </Button>
          )}
          {resolvedAt ? (
            <StatusBadge tone="success">{t('handled', { time: dateTime(resolvedAt) })}</StatusBadge>
          ) : (
            <Button color="neutral" loading={resolve.isPending} onClick={markHandled}>
              {t('resolve')}
            </Button>
          )}
        </Group>
      </Group>
    </Panel>
  );
}
