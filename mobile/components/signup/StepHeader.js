import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnread } from '../../hooks/inbox/useUnread.js';
import { Column, Header, IconButton, ProgressBar, Row, Text } from '../ui/index.js';

const STEPS = ['terms', 'profile', 'documents'];

/** How far sign-up has come, and the way to support and settings for a captain who has no tabs yet. */
export function StepHeader({ step, isDone }) {
  const { t } = useTranslation('signup');
  const navigation = useNavigation();
  const unread = useUnread();
  const number = STEPS.indexOf(step) + 1;
  const label = isDone ? t('allDone') : t('step', { number, total: STEPS.length });
  const links = (
    <Row gap="sm">
      <IconButton
        icon="headset-outline"
        label={t('account:support')}
        count={unread.chat}
        onPress={() => navigation.navigate('Chat')}
      />
      <IconButton icon="settings-outline" label={t('settings:title')} onPress={() => navigation.navigate('Settings')} />
    </Row>
  );
  return (
    <Header subtitle={label} trailing={links}>
      <ProgressBar label={label} height={4} value={(isDone ? number : number - 0.5) / STEPS.length} />
    </Header>
  );
}

export function StepTitle({ title, text }) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text variant="small" color="quiet">
        {text}
      </Text>
    </Column>
  );
}
