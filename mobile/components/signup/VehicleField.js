import { VEHICLE_TYPES } from '@sekka/core/contract/enums.js';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { VEHICLE_ICONS } from '../../constants/vehicles.js';
import { ChoiceGroup, ChoiceRow, Column, Text } from '../ui/index.js';

export function VehicleField() {
  const { t } = useTranslation('signup');
  const [{ value }, , { setValue }] = useField('vehicleType');
  return (
    <Column gap="sm">
      <Text variant="label">{t('profile.vehicle')}</Text>
      <ChoiceGroup label={t('profile.vehicle')}>
        {VEHICLE_TYPES.map((type) => (
          <ChoiceRow
            key={type}
            icon={VEHICLE_ICONS[type]}
            label={t(`vehicle.${type}`)}
            hint={t(`suits.${type}`)}
            selected={type === value}
            onPress={() => setValue(type)}
          />
        ))}
      </ChoiceGroup>
    </Column>
  );
}
