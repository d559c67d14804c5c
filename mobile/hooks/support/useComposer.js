import { ChatInput } from '@sekka/core/contract/support.js';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { CHAT } from '../../services/messages/chat.js';
import { useSave } from '../outbox/useSave.js';
import { useValidate } from '../useValidate.js';

const Words = ChatInput.pick({ body: true });

/** The message being written. Its draft is given up only once the outbox has it. */
export function useComposer() {
  const { chat, drafts } = useServices();
  const [text, setText] = useState(() => drafts.get(CHAT) ?? '');
  const save = useSave();
  const validate = useValidate(Words);
  const body = text.trim();
  const error = body ? validate({ body }).body : undefined;

  function keep(typed) {
    setText(typed);
    drafts.set(CHAT, typed);
  }

  return {
    text,
    error,
    canSend: Boolean(body) && !error,

    type(typed) {
      keep(typed);
      if (typed) chat.tellTyping();
    },

    async send() {
      setText('');
      const isSaved = await save(chat.send(body));
      const typedSince = drafts.get(CHAT) === text ? '' : drafts.get(CHAT);
      keep(isSaved ? typedSince : `${text} ${typedSince}`.trim());
    },
  };
}
