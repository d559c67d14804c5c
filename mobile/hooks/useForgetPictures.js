import { Image } from 'expo-image';
import { useEffect } from 'react';

/** The image cache holds the captain's documents, so it is emptied when a sign-in ends, whoever ended it. */
export function useForgetPictures(session) {
  useEffect(
    () =>
      session.store.subscribe(({ status }, before) => {
        if (before.status === 'signedIn' && status === 'signedOut') Image.clearDiskCache();
      }),
    [session],
  );
}
