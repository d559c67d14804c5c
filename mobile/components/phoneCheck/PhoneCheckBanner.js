import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';
import { Banner } from '../ui/index.js';

const ABOUT_LOCATION = ['location', 'gps'];

/** Names the first setting that would cost the captain offers. With none it draws nothing. */
export function PhoneCheckBanner() {
  const { t } = useTranslation('phoneCheck');
  const { location, phoneCheck } = useServices();
  const navigation = useNavigation();
  const results = useStore(phoneCheck.store, (state) => state.results);
  // Location problems are left out here while Home shows its own line about them.
  const isLocationTold = useStore(location.store, (state) => state.problem !== null);

  const problem = Object.keys(results ?? {}).find(
    (name) => results[name] === 'problem' && !(isLocationTold && ABOUT_LOCATION.includes(name)),
  );
  if (!problem) return null;
  return (
    <Banner
      tone="warning"
      icon="phone-portrait"
      text={t('banner', { problem: t(`${problem}.problem`) })}
      action={{ label: t('open'), onPress: () => navigation.navigate('PhoneCheck') }}
    />
  );
}
