import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.js';
import { Button } from '../ui/index.js';

/** It names the other language in that language, for someone who cannot read this one. */
export function LanguageSwitch({ style }) {
  const { t, i18n } = useTranslation('auth');
  const { preferences } = useServices();
  const language = i18n.language === 'ar' ? 'en' : 'ar';
  return (
    <Button
      compact
      pill
      variant="soft"
      icon="globe-outline"
      label={t('languageName', { lng: language })}
      style={style}
      onPress={() => preferences.choose({ language })}
    />
  );
}
