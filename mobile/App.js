import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Providers } from './components/shell/Providers.js';
import { Gate } from './navigation/Gate.js';

preventAutoHideAsync();

/**
 * All that is drawn. Android destroys it at will while the captain is in another app, so the entry point makes the
 * `services` once, and they go on working with no view. The first view starts them.
 */
export function App({ services }) {
  useEffect(() => void services.start(), [services]);

  return (
    <Providers services={services}>
      <Gate />
    </Providers>
  );
}
