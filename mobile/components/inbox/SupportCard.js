import { useTranslation } from 'react-i18next';
import { MenuCard, MenuRow } from '../ui/index.js';

export function SupportCard({ unread, onPress }) {
  const { t } = useTranslation('inbox');
  const hint = t(unread ? 'support.wrote' : 'support.hint');
  return (
    <MenuCard>
      <MenuRow
        icon="chatbubbles"
        tone="accent"
        label={t('support:chat.title')}
        hint={hint}
        count={unread}
        onPress={onPress}
      />
    </MenuCard>
  );
}
