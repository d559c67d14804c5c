import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';

/** `{ notifications, chat }`: how many of each the captain has not seen. */
export function useUnread() {
  const { chat, inbox } = useServices();
  return { notifications: useStore(inbox.store).unreadCount, chat: useStore(chat.store).unreadCount };
}
