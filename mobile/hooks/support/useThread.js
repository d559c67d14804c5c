import { TYPING } from '@sekka/core/rules/chat.js';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { CHAT } from '../../services/messages/chat.js';
import { useMutedTopic } from '../inbox/useMutedTopic.js';
import { useHasNetwork } from '../useAppData.js';
import { useFrame } from '../useFrame.js';
import { useIsOnScreen } from '../useIsOnScreen.js';
import { usePagedQuery } from '../usePagedQuery.js';
import { threadRows } from './threadRows.js';

/** While the chat is what the captain sees, its messages count as read and raise no notification. */
function useAttendance(newestUnreadSeq) {
  const { adapters, chat, lifecycle } = useServices();
  const isOnScreen = useIsOnScreen();
  const hasNetwork = useHasNetwork();

  useMutedTopic(CHAT);

  useEffect(() => {
    if (!isOnScreen || !hasNetwork || !newestUnreadSeq) return;
    if (adapters.appState.isActive()) chat.markRead(newestUnreadSeq);
    return lifecycle.onResume(() => chat.markRead(newestUnreadSeq));
  }, [adapters, chat, hasNetwork, isOnScreen, lifecycle, newestUnreadSeq]);
}

export function useIsAgentTyping() {
  const [sign, setSign] = useState(null);
  useFrame('typing', setSign);
  useFrame('chat', ({ sender }) => sender === 'agent' && setSign(null));
  useEffect(() => {
    const timer = sign && setTimeout(() => setSign(null), TYPING.lastsMs);
    return () => clearTimeout(timer);
  }, [sign]);
  return sign !== null;
}

export function useThread() {
  const { entries } = useStore(useServices().outbox.store);
  const { fullDate } = useFormat();
  const query = usePagedQuery('listChatMessages');
  const { data } = query;
  const rows = useMemo(
    () => threadRows(data?.pages.flatMap(({ items }) => items) ?? [], entries, fullDate),
    [data, entries, fullDate],
  );
  useAttendance(rows.find(({ read }) => read === false)?.seq);
  return { query, rows };
}
