import { useTranslation } from 'react-i18next';
import { VEHICLE_ICONS } from '../../constants/vehicles.js';
import { useFormat } from '../../context/FormatContext.js';
import { Avatar, Card, Column, DashedRule, Pill, Row, Text } from '../ui/index.js';

const TONES = { active: 'success', training: 'warning', suspended: 'danger' };

function workStatusOf({ status, trainingPassed }) {
  if (status === 'suspended') return 'suspended';
  return trainingPassed ? 'active' : 'training';
}

export function IdentityCard({ captain }) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { name, phone, vehicleType } = captain;
  const workStatus = workStatusOf(captain);
  return (
    <Card>
      <Row gap="gap">
        <Avatar name={name} size={60} />
        <Column grow gap="xxs">
          <Text variant="heading">{name}</Text>
          <Text variant="small" color="quiet">
            {format.phone(phone)}
          </Text>
        </Column>
      </Row>
      <DashedRule />
      <Row wrap gap="sm">
        <Pill tone={TONES[workStatus]} label={t(`workStatus.${workStatus}`)} />
        <Pill icon={VEHICLE_ICONS[vehicleType]} label={t(`signup:vehicle.${vehicleType}`)} />
      </Row>
    </Card>
  );
}
