import { routes } from '@sekka/core/contract/app.js';
import { pathOf } from '@sekka/core/contract/client.js';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { ignore } from '../../utils/ignore.js';

/** Fills its parent with the `draft` on the phone, or else with the captain's private file on the server. */
export function DocumentPicture({ draft, fileKey, label, contentFit, onFail = ignore }) {
  const { adapters, api, session } = useServices();
  const [token, setToken] = useState(session.accessToken);
  const uri = fileKey && adapters.settings.apiUrl + pathOf(routes.getPhoto, { fileKey });
  const source = useMemo(
    () => (draft ? { uri: draft.uri } : uri && { uri, cacheKey: uri, headers: { Authorization: `Bearer ${token}` } }),
    [draft, token, uri],
  );
  if (!source) return null;

  // The image loader cannot renew an expired token, and any call through the API does.
  async function renewToken() {
    await api.getMe().catch(ignore);
    if (session.accessToken() === token) onFail();
    else setToken(session.accessToken());
  }

  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
      onError={renewToken}
    />
  );
}
