const { withInfoPlist } = require('expo/config-plugins');

/** The expo-task-manager plugin always turns on background fetch for iOS, although only Android uses a task here. */
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.UIBackgroundModes;
    return mod;
  });
