import { Group, Text } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { TYPING } from '@sekka/core/rules/chat.js';
import clsx from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptainLink, EmptyState, LoadMore, Panel, Phone, QueryView, StatusBadge } from '../../components/index.js';
import { useFrame, usePagedQuery } from '../../hooks/index.js';
import { refresh } from '../../services/queries.js';
import { Message } from './Message.jsx';
import { ReplyBox } from './ReplyBox.jsx';
import classes from './support.module.css';

/** The captain's whole thread, as they see it. An answer goes on `ticketId`. */
export function Conversation({ captain, ticketId, className }) {
  const { t } = useTranslation('support');
  const thread = usePagedQuery('opsListChatMessages', { params: { id: captain.id } });
  const [isTyping, setIsTyping] = useState(false);
  const stopTypingSoon = useDebouncedCallback(() => setIsTyping(false), TYPING.lastsMs);

  useFrame('typing', ({ captainId }) => {
    if (captainId !== captain.id) return;
    setIsTyping(true);
    stopTypingSoon();
  });
  useFrame('chat', ({ captainId, sender }) => {
    if (captainId !== captain.id) return;
    if (sender === 'captain') setIsTyping(false);
    refresh(['opsListChatMessages']);
    refresh(['opsGetTicket']);
  });

  const messages = () => thread.items.toReversed().map((message) => <Message key={message.id} message={message} />);

  return (
    <Panel aria-label={t('chat')} className={clsx(classes.conversation, className)} p="md" gap="xs">
      <Group justify="space-between" gap="xs" className={classes.head}>
        <div>
          <Text fw={800}>
            <CaptainLink id={captain.id} name={captain.name} />
          </Text>
          {captain.phone && <Phone number={captain.phone} />}
        </div>
        <StatusBadge kind="captainStatus" value={captain.status} />
      </Group>
      <div role="log" aria-label={t('messages')} tabIndex={0} className={classes.log}>
        <div className={classes.messages}>
          <LoadMore query={thread} />
          <QueryView query={thread}>
            {() => (thread.items.length ? messages() : <EmptyState title={t('empty.thread')} />)}
          </QueryView>
        </div>
      </div>
      <Text role="status" size="xs" c="dimmed" h={18}>
        {isTyping && t('typing')}
      </Text>
      <ReplyBox captainId={captain.id} ticketId={ticketId} />
    </Panel>
  );
}
