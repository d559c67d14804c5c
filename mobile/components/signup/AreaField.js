import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useAreas } from '../../hooks/areas/useAreas.js';
import { Column, FieldError, MenuRow, Text } from '../ui/index.js';

/** The chosen area and its governorate. A tap opens the picker. */
export function AreaField({ onPress }) {
  const { t } = useTranslation('signup');
  const { localized } = useFormat();
  const styles = useStyles();
  const [{ value }, { touched, error }] = useField('areaId');
  const { areas = [], governorates = [] } = useAreas().data ?? {};
  const area = areas.find(({ id }) => id === value);
  const isWrong = touched && error;
  return (
    <Column gap="sm">
      <Text variant="label">{t('profile.area')}</Text>
      <View style={[styles.box, isWrong && styles.wrong]}>
        <MenuRow
          icon="location"
          label={area ? localized(area) : t('profile.chooseArea')}
          hint={area && localized(governorates.find(({ id }) => id === area.governorateId))}
          onPress={onPress}
        />
      </View>
      <FieldError>{isWrong && t('profile.areaMissing')}</FieldError>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  box: {
    paddingHorizontal: space.gap,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  wrong: { borderColor: colors.danger },
}));
