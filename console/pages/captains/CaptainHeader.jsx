import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { PageHeader, Phone, StatusBadge, UserText } from '../../components/index.js';
import { useAreas } from '../../hooks/index.js';

/** `brief` leaves out "Approved" for a captain at work, so that a table's row keeps to one badge. */
export function CaptainBadges({ captain: { status, availability, deletionRequestedAt, erasedAt }, brief }) {
  const { t } = useTranslation('captains');
  if (erasedAt) return <StatusBadge>{t('erased')}</StatusBadge>;
  const isWorking = availability !== 'offline';
  return (
    <Group gap={4}>
      {!(brief && isWorking && status === 'approved') && <StatusBadge kind="captainStatus" value={status} />}
      {isWorking && <StatusBadge kind="availability" value={availability} />}
      {deletionRequestedAt && <StatusBadge tone="warning">{t('leaving')}</StatusBadge>}
    </Group>
  );
}

export function CaptainHeader({ captain, ...props }) {
  const { t } = useTranslation('captains');
  const { areaName } = useAreas();
  const { name, phone, vehicleType, pendingVehicleType, areaId } = captain;
  const subtitle = (
    <Group gap="4px 12px" mt={4}>
      <CaptainBadges captain={captain} />
      {phone && <Phone number={phone} />}
      <span>{[vehicleType && t(`vehicle.${vehicleType}`), areaName(areaId)].filter(Boolean).join(' · ')}</span>
      {pendingVehicleType && (
        <StatusBadge tone="info">{t('changingTo', { vehicle: t(`vehicle.${pendingVehicleType}`) })}</StatusBadge>
      )}
    </Group>
  );
  return <PageHeader title={<UserText>{name ?? t('unnamed')}</UserText>} subtitle={subtitle} {...props} />;
}
