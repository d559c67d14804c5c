import { LANGUAGES, THEMES } from '@sekka/core/contract/enums.js';
import { useTranslation } from 'react-i18next';
import { DeletionCard } from '../../components/account/DeletionCard.js';
import { PreferenceCard } from '../../components/account/PreferenceCard.js';
import { Column, Header, Hint, Mark, MenuCard, MenuRow, Screen } from '../../components/ui/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSignOut } from '../../hooks/account/useSignOut.js';

const THEME_ICONS = { system: 'phone-portrait', light: 'sunny', dark: 'moon' };

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { appVersion } = useServices().adapters.settings;
  const signOut = useSignOut();
  const languages = LANGUAGES.map((value) => ({ value, label: t('auth:languageName', { lng: value }) }));
  const themes = THEMES.map((value) => ({ value, label: t(`theme.${value}`), icon: THEME_ICONS[value] }));
  return (
    <Screen header={<Header title={t('title')} onBack={navigation.goBack} />}>
      <PreferenceCard name="language" title={t('language.title')} hint={t('language.hint')} options={languages} />
      <PreferenceCard name="theme" title={t('theme.title')} options={themes} />
      <MenuCard title={t('account')}>
        <MenuRow icon="log-out" tone="neutral" label={t('signOut.open')} onPress={signOut} />
      </MenuCard>
      <DeletionCard />
      <Column gap="sm" align="center">
        <Mark size={40} />
        <Hint align="center">{t('version', { version: appVersion })}</Hint>
      </Column>
    </Screen>
  );
}
