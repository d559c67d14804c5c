import { createContext, useContext, useEffect, useId, useState } from 'react';
import { useStore } from 'zustand';
import { Dialog } from '../components/ui/Dialog.js';
import { Toast } from '../components/ui/Toast.js';
import { createMessages } from './messages.js';

const MessagesContext = createContext(null);

/** Shows the app's dialogs, one at a time, and its toasts. */
export function DialogProvider({ children }) {
  const [messages] = useState(createMessages);
  return (
    <MessagesContext value={messages}>
      {children}
      <Messages />
    </MessagesContext>
  );
}

function Messages({ layer }) {
  const { store, hideToast } = useContext(MessagesContext);
  const { cover, dialogs, toast, layers } = useStore(store);
  if (layers.at(-1) !== layer) return null;
  if (cover) return cover;
  const [dialog] = dialogs;
  return (
    <>
      {toast && <Toast key={toast.id} {...toast} onHide={hideToast} />}
      {dialog && <Dialog {...dialog} />}
    </>
  );
}

/** Goes inside a modal, which would cover a toast drawn by the root. */
export function MessageLayer() {
  const layer = useId();
  const { addLayer } = useContext(MessagesContext);
  useEffect(() => addLayer(layer), [addLayer, layer]);
  return <Messages layer={layer} />;
}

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
