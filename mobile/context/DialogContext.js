import { createContext, useContext, useEffect } from 'react';

export const MessagesContext = createContext(null);

/** Draws a modal above everything, an open sheet included. Dialogs wait until it is null again. */
export function useCover(cover) {
  const { store } = useContext(MessagesContext);
  useEffect(() => {
    if (!cover) return undefined;
    store.setState({ cover, toast: null });
    return () => store.setState({ cover: null });
  }, [cover, store]);
}

export const useDialog = () => useContext(MessagesContext).dialog;

/** Gives `toast(text, { tone })`, for news that needs no answer. */
export const useToast = () => useContext(MessagesContext).toast;
