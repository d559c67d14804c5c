import { useContext, useEffect, useId, useState } from 'react';
import { useStore } from 'zustand';
import { MessagesContext } from '../../context/DialogContext.js';
import { Dialog } from './Dialog.js';
import { createMessages } from './messages.js';
import { Toast } from './Toast.js';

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
