import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useOpenLink } from '../../context/LinkContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { CHAT } from '../../services/messages/chat.js';
import { INBOX_LINK } from '../../services/messages/inbox.js';

/** Takes the captain to what a tapped notification is about. It draws nothing. */
export function NotificationOpener() {
  const { inbox, notifier } = useServices();
  const { tapped } = useStore(notifier.store);
  const open = useOpenLink();

  useEffect(() => {
    // An offer has no link: it covers whatever is on screen.
    if (!tapped?.link) return;
    notifier.store.setState({ tapped: null });
    if (!open(tapped.link)) open(INBOX_LINK);
    if (tapped.id !== CHAT) inbox.markRead(tapped.id);
  }, [inbox, notifier, open, tapped]);

  return null;
}
