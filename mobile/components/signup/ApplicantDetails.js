import { useNavigation } from '@react-navigation/native';
import { isApplying } from '@sekka/core/rules/accounts/documents.js';
import { useTranslation } from 'react-i18next';
import { VEHICLE_ICONS } from '../../constants/vehicles.js';
import { DashedRule, MenuRow } from '../ui/index.js';

/** What an applicant can still change beside the documents. The reviewer checks a payout account against other captains'. */
export function ApplicantDetails({ captain }) {
  const { t } = useTranslation('signup');
  const navigation = useNavigation();
  return (
    <>
      <DashedRule />
      {isApplying(captain) && (
        <MenuRow
          icon={VEHICLE_ICONS[captain.vehicleType]}
          label={t('profile.edit')}
          hint={[captain.name, t(`vehicle.${captain.vehicleType}`)].join(' · ')}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
      <MenuRow
        icon="card"
        label={t('transfers:method.title')}
        hint={t('payoutHint')}
        onPress={() => navigation.navigate('PayoutMethod')}
      />
    </>
  );
}
