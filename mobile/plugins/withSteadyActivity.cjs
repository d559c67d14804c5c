const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android would make the activity anew when the text or display size changes, and the camera does not survive that. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = new Set([...activity['android:configChanges'].split('|'), 'fontScale', 'density']);
    activity['android:configChanges'] = [...handled].join('|');
    return mod;
  });
