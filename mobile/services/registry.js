// One line a service. Its factory takes the other services by name, and may give the hooks that lifecycle.js lists.
export { createApi as api } from './api.js';
export { createAvailability as availability } from './availability.js';
export { createClock as clock } from './clock.js';
export { createConfig as config } from './config.js';
export { createConnectivity as connectivity } from './connectivity.js';
export { createHttp as http } from './http.js';
export { createLifecycle as lifecycle } from './lifecycle.js';
export { createLive as live } from './live.js';
export { createLocation as location } from './location.js';
export { createPermissions as permissions } from './permissions.js';
export { createPreferences as preferences } from './preferences.js';
export { createPreferenceSync as preferenceSync } from './preferenceSync.js';
export { createQueries as queries } from './queries.js';
export { createRealtime as realtime } from './realtime.js';
export { createSession as session } from './session.js';
export { createSignIn as signIn } from './signIn.js';
export { createStorage as storage } from './storage.js';
