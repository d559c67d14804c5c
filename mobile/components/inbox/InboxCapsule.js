import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../context/ThemeContext.js';
import { useUnread } from '../../hooks/inbox/useUnread.js';
import { IconButton } from '../ui/index.js';

/** Opens the inbox, and counts all that waits there: notifications and support's messages. */
export function InboxCapsule() {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const styles = useStyles();
  const { notifications, chat } = useUnread();
  return (
    <IconButton
      icon="notifications"
      label={t('title')}
      count={notifications + chat}
      style={styles.capsule}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

const useStyles = makeStyles(({ colors, lift }) => ({ capsule: { ...lift, backgroundColor: colors.card } }));
