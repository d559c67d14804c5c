import { notifyManager, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';
import { usePhoto } from '../usePhoto.js';

const purposeOf = (kind) => `document:${kind}`;

/** Whether any of these documents has a photo that was taken and is not yet on the server. */
export const useHasUnsentPhoto = (documents) =>
  useStore(useServices().photos.store, ({ drafts }) => documents.some(({ kind }) => purposeOf(kind) in drafts));

/** One document's camera and upload. The photo stays on the phone until the server has it. */
export function useDocumentPhoto(kind) {
  const { api, connectivity, queries } = useServices();
  const photo = usePhoto(purposeOf(kind));
  const [progress, setProgress] = useState(0);

  async function send({ name }) {
    setProgress(0);
    const body = await api.uploadPhoto({ file: name, idempotencyKey: name, onProgress: setProgress });
    const saved = await api.putDocument({ params: { kind }, body });
    const withSaved = (list) => ({ ...list, items: list.items.map((item) => (item.kind === kind ? saved : item)) });
    await queries.client.cancelQueries({ queryKey: ['listDocuments'] });
    queries.client.setQueriesData({ queryKey: ['listDocuments'] }, withSaved);
    // The screen hears of the new file a moment later. Until then it would fall back to the old one, which is gone.
    await new Promise(notifyManager.schedule);
    await photo.discard();
  }

  const { mutate, reset, isPending, error } = useMutation({ mutationFn: send });
  const { draft } = photo;

  useEffect(
    () => (draft && error?.retryable ? connectivity.onOnline(() => mutate(draft)) : undefined),
    [connectivity, draft, error, mutate],
  );

  return {
    ...photo,
    progress,
    isUploading: isPending,
    error: draft && error,
    upload: () => mutate(draft),
    take() {
      reset();
      return photo.take({ facing: kind === 'personal_photo' ? 'front' : 'back' });
    },
  };
}
