import { VEHICLE_TYPES } from '@sekka/core/contract/enums.js';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { VEHICLE_ICONS } from '../../constants/vehicles.js';
import { ChoiceGroup, ChoiceRow, Column, FieldError, Text } from '../ui/index.js';

export function VehicleField() {
  const { t } = useTranslation('signup');
  const [{ value }, { touched, error }, { setValue }] = useField('vehicleType');
  return (
    <Column gap="sm">
      <Text variant="label">{t('profile.vehicle')}</Text>
      <FieldError>{touched && error && t('profile.vehicleMissing')}</FieldError>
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
