import { asSent } from '@sekka/core/client/tolerant.js';
import { notifyManager, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';
import { backoffMs } from '../../utils/retry.js';
import { usePhoto } from '../usePhoto.js';

/** Each try may cost the whole photo in mobile data, so after this many the captain decides. */
const MOST_TRIES = 5;

const purposeOf = (kind) => `document:${kind}`;

/** Whether any of these documents has a photo that was taken and is not yet on the server. */
export const useHasUnsentPhoto = (documents) =>
  useStore(useServices().photos.store, ({ drafts }) => documents.some(({ kind }) => purposeOf(kind) in drafts));

/** One document's camera and upload. The photo stays on the phone until the server has it, or it is discarded. */
export function useDocumentPhoto(kind) {
  const { api, connectivity, queries } = useServices();
  const photo = usePhoto(purposeOf(kind));
  const [progress, setProgress] = useState(0);

  async function send({ name, controller: { signal } }) {
    setProgress(0);
    const body = await api.uploadPhoto({ file: name, idempotencyKey: name, onProgress: setProgress, signal });
    const saved = await api.putDocument({ params: { kind: asSent(kind) }, body });
    const withSaved = (list) => ({ ...list, items: list.items.map((item) => (item.kind === kind ? saved : item)) });
    await queries.client.cancelQueries({ queryKey: ['listDocuments'] });
    queries.client.setQueriesData({ queryKey: ['listDocuments'] }, withSaved);
    // The screen hears of the new file a moment later. Until then it would fall back to the old one, which is gone.
    await new Promise(notifyManager.schedule);
    // A cancelled upload discards nothing, because the draft may already be a newer photo.
    if (!signal.aborted) await photo.discard();
  }

  const { mutate, reset, isPending, error, variables: upload } = useMutation({ mutationFn: send });
  const { draft } = photo;

  useEffect(() => {
    if (!error?.retryable || upload.tries >= MOST_TRIES) return;
    function tryAgain() {
      stopWaiting();
      mutate({ ...upload, tries: upload.tries + 1 });
    }
    const timer = setTimeout(() => connectivity.store.getState().online && tryAgain(), backoffMs(upload.tries + 1));
    const stopListening = connectivity.onOnline(tryAgain);
    function stopWaiting() {
      clearTimeout(timer);
      stopListening();
    }
    return stopWaiting;
  }, [connectivity, error, mutate, upload]);

  function cancel() {
    upload?.controller.abort();
    reset();
  }

  return {
    ...photo,
    progress,
    isUploading: isPending,
    error: draft && error,

    upload() {
      cancel();
      mutate({ name: draft.name, controller: new AbortController(), tries: 1 });
    },

    /** Stops the upload and its retries, and deletes the photo. */
    discard() {
      cancel();
      return photo.discard();
    },

    take() {
      cancel();
      return photo.take({ facing: kind === 'personal_photo' ? 'front' : 'back' });
    },
  };
}
