import notifee from '@notifee/react-native';

/** What may stop the app while the phone is locked. On iOS neither exists. */
export const power = {
  isBatteryOptimised: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),

  /** Whether the phone's maker has added a power manager of its own. No app can read how it is set. */
  hasPowerManager: async () => Boolean((await notifee.getPowerManagerInfo()).activity),
  openPowerManager: () => notifee.openPowerManagerSettings(),
};
