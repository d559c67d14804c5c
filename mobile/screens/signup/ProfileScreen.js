import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { AreaField } from '../../components/signup/AreaField.js';
import { StepHeader, StepTitle } from '../../components/signup/StepHeader.js';
import { VehicleField } from '../../components/signup/VehicleField.js';
import { Button, FieldError, FormField, Header, Hint, Screen } from '../../components/ui/index.js';
import { useProfileForm } from '../../hooks/signup/useProfileForm.js';
import { useWayBack } from '../../hooks/useWayBack.js';

export function ProfileScreen({ navigation, route }) {
  const { t } = useTranslation('signup');
  const goBack = useWayBack();
  const { form, isSaving, failure } = useProfileForm({ pickedAreaId: route.params?.areaId, goBack });
  const pickArea = () => navigation.navigate('AreaPicker', { forProfile: true, areaId: form.values.areaId });

  const header = goBack ? <Header title={t('profile.edit')} onBack={goBack} /> : <StepHeader step="profile" />;
  // The vehicles are the last field, and on a small phone out of sight, so their error is pinned under them.
  const noVehicle = form.touched.vehicleType && form.errors.vehicleType;
  const footer = (
    <>
      <FieldError>{noVehicle ? t('profile.vehicleMissing') : failure}</FieldError>
      <Button label={t(goBack ? 'save' : 'continue')} busy={isSaving} onPress={form.submitForm} />
    </>
  );

  return (
    <Screen form header={header} footer={footer}>
      {goBack ? (
        <Hint>{t('profile.editHint')}</Hint>
      ) : (
        <StepTitle title={t('profile.title')} text={t('profile.text')} />
      )}
      <FormikProvider value={form}>
        <FormField
          name="name"
          label={t('profile.name')}
          placeholder={t('profile.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
        />
        <AreaField onPress={pickArea} />
        <VehicleField />
      </FormikProvider>
    </Screen>
  );
}
