import { useState } from 'react';
import { ConnectionFrame } from '../components/shell/ConnectionFrame.js';
import { useGate } from '../hooks/gate/useGate.js';
import { useUpdateOffer } from '../hooks/gate/useUpdate.js';
import { useHasOrder, useLive, useSession } from '../hooks/useAppData.js';
import { MaintenanceScreen } from '../screens/gate/MaintenanceScreen.js';
import { PermissionScreen } from '../screens/gate/PermissionScreen.js';
import { SplashScreen } from '../screens/gate/SplashScreen.js';
import { UpdateRequiredScreen } from '../screens/gate/UpdateRequiredScreen.js';
import { Navigator } from './Navigator.js';
import { stageOf } from './stages.js';

const BLOCKING_SCREENS = { maintenance: MaintenanceScreen, update: UpdateRequiredScreen };
const stackOf = (...names) => ({ routes: names.map((name) => ({ name })) });

/** Decides what the app shows: the splash, a block, or the screens of the captain's stage. */
export function Gate() {
  const { hasConfig, block, awaitsCode, error, retry } = useGate();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const stage = useLive(({ captain }) => (isSignedIn ? captain && stageOf(captain) : 'signedOut'));
  const hasOrder = useHasOrder();
  const [isFinishing, setIsFinishing] = useState(false);
  useUpdateOffer(Boolean(stage) && !block);

  if (!hasConfig || !(stage || block)) return <SplashScreen error={error} onRetry={retry} />;

  if (block && !isFinishing) {
    const Blocking = BLOCKING_SCREENS[block];
    return <Blocking onRetry={retry} onFinishDelivery={hasOrder ? () => setIsFinishing(true) : null} />;
  }

  // The app opens where it was left: in the middle of a delivery, or waiting for the SMS.
  const resumed = isSignedIn ? hasOrder && stackOf('Tabs', 'Delivery') : awaitsCode && stackOf('Phone', 'Verify');
  return (
    <ConnectionFrame>
      <Navigator
        key={stage}
        stage={stage}
        initialState={resumed || undefined}
        onStateChange={(state) => state.index === 0 && setIsFinishing(false)}
      />
      <PermissionScreen />
    </ConnectionFrame>
  );
}
