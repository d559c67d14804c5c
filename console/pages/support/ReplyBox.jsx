import { ActionIcon, Group, Textarea } from '@mantine/core';
import { useSessionStorage } from '@mantine/hooks';
import { TYPING } from '@sekka/core/rules/chat.js';
import { LIMITS } from '@sekka/core/rules/limits.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSend } from 'react-icons/io5';
import { useApiMutation, useStaff } from '../../hooks/index.js';
import { socket } from '../../services/socket.js';

/** A draft belongs to one agent and one captain, so neither another ticket nor the next person to sign in gets it. */
export function ReplyBox({ captainId, ticketId }) {
  const { t } = useTranslation('support');
  const agentId = useStaff().id;
  const [text, setText] = useSessionStorage({
    key: `reply:${agentId}:${captainId}`,
    defaultValue: '',
    getInitialValueInEffect: false,
  });
  const reply = useApiMutation('opsSendChatMessage', { onSuccess: () => setText('') });
  const toldTypingAt = useRef(-Infinity);
  const body = text.trim();
  const isTooLong = body.length > LIMITS.noteLength;
  const canSend = Boolean(body) && !isTooLong && !reply.isPending;

  function type({ target, timeStamp }) {
    setText(target.value);
    if (timeStamp - toldTypingAt.current < TYPING.everyMs) return;
    toldTypingAt.current = timeStamp;
    socket.send('typing', { captainId });
  }

  function send(event) {
    event.preventDefault();
    if (!canSend) return;
    toldTypingAt.current = -Infinity;
    reply.mutate({ params: { id: captainId }, body: { body, ticketId } });
  }

  return (
    <Group component="form" align="flex-start" gap="xs" wrap="nowrap" onSubmit={send}>
      <Textarea
        autosize
        minRows={2}
        maxRows={6}
        flex={1}
        dir={text ? 'auto' : undefined}
        aria-label={t('reply')}
        placeholder={t('reply')}
        description={t('keys')}
        error={isTooLong && t('form.most.string', { limit: LIMITS.noteLength })}
        readOnly={reply.isPending}
        value={text}
        onChange={type}
        onKeyDown={(event) => event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing && send(event)}
      />
      <ActionIcon
        type="submit"
        variant="filled"
        color="accent"
        size={48}
        radius="xl"
        aria-label={t('send')}
        disabled={!canSend}
      >
        <IoSend size={18} className="mirrored" />
      </ActionIcon>
    </Group>
  );
}
