import { useTranslation } from 'react-i18next';
import { TextLink } from '../ui/index.js';

export function QuestionLink({ onPress }) {
  const { t } = useTranslation('wallet');
  return <TextLink icon="chatbubble-ellipses-outline" label={t('question')} onPress={onPress} />;
}
