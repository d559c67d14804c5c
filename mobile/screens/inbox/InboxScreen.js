import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { NotificationCard } from '../../components/inbox/NotificationCard.js';
import { SupportCard } from '../../components/inbox/SupportCard.js';
import { EmptyState, Header, IconButton, PagedList, Screen } from '../../components/ui/index.js';
import { useToast } from '../../context/DialogContext.js';
import { useOpenLink } from '../../context/LinkContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useUnread } from '../../hooks/inbox/useUnread.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation('inbox');
  const { clock, inbox } = useServices();
  const query = usePagedQuery('listNotifications');
  const unread = useUnread();
  const openLink = useOpenLink();
  const toast = useToast();
  const readAll = useMutation({
    mutationFn: inbox.markAllRead,
    onError: (error) => toast(error.message, { tone: 'danger' }),
  });

  function open({ id, read, link }) {
    if (!read) inbox.markRead(id);
    openLink(link);
  }

  const count = unread.notifications;
  const whileUnread = count > 0 && {
    subtitle: count > 99 ? t('manyUnread') : t('unread', { count }),
    trailing: (
      <IconButton
        icon="checkmark-done"
        label={t('readAll')}
        disabled={readAll.isPending}
        onPress={() => readAll.mutate()}
      />
    ),
  };

  return (
    <Screen scroll={false} header={<Header title={t('title')} onBack={navigation.goBack} {...whileUnread} />}>
      <PagedList
        query={query}
        header={<SupportCard unread={unread.chat} onPress={() => navigation.navigate('Chat')} />}
        empty={<EmptyState drawing="notifications" title={t('empty.title')} text={t('empty.text')} />}
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            now={clock.now()}
            onPress={item.link || !item.read ? () => open(item) : undefined}
          />
        )}
      />
    </Screen>
  );
}
