import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Providers } from './components/shell/Providers.js';
import { Gate } from './navigation/Gate.js';
import { createServices } from './services/createServices.js';

preventAutoHideAsync();

/** The whole app. Its entry point hands it the phone as `adapters`. */
export function App({ adapters }) {
  const [services] = useState(() => createServices(adapters));

  useEffect(() => {
    services.start();
    return () => void services.stop();
  }, [services]);

  return (
    <Providers services={services}>
      <Gate />
    </Providers>
  );
}
