import { compareVersions } from 'compare-versions';

export const isOlder = (version, other) => compareVersions(version, other) < 0;

/** What keeps this version of the app from being used: 'maintenance', 'update' or null. */
export function blockFor({ maintenance, minVersion }, appVersion) {
  if (maintenance) return 'maintenance';
  return isOlder(appVersion, minVersion) ? 'update' : null;
}
