import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDialog } from '../context/DialogContext.js';
import { useServices } from '../context/ServicesContext.js';

/** The camera and its draft for one purpose. `take` and `choose` give the draft, or null; a failure has then been shown. */
export function usePhoto(purpose) {
  const { t } = useTranslation('outside');
  const { photos } = useServices();
  const dialog = useDialog();
  const [isTaking, setIsTaking] = useState(false);
  const draft = useStore(photos.store, ({ drafts }) => drafts[purpose] ?? null);
  const wasInterrupted = useStore(photos.store, ({ interrupted }) => interrupted === purpose);

  async function follow(taking) {
    setIsTaking(true);
    const taken = await taking.catch(() => {
      dialog.alert({ tone: 'danger', icon: 'camera', title: t('camera.title'), text: t('camera.text') });
      return null;
    });
    setIsTaking(false);
    return taken;
  }

  return {
    draft,
    isTaking,
    wasInterrupted,
    take: (options) => follow(photos.take(purpose, options)),
    choose: () => follow(photos.choose(purpose)),
    discard: () => photos.discard(purpose),
  };
}
