import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { storage } from './storage.js';

const RELOADED_FOR = 'direction.reloadedFor';

export const direction = {
  /**
   * The native direction changes only with a reload. On some phones it never does, so each change reloads only once.
   */
  async apply(isRtl) {
    // Without allowRTL(false), English would stay mirrored on a phone that is set to Arabic.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL === isRtl) return storage.removeItem(RELOADED_FOR);

    const wanted = isRtl ? 'rtl' : 'ltr';
    if ((await storage.getItem(RELOADED_FOR)) === wanted) return;
    await storage.setItem(RELOADED_FOR, wanted);
    await reloadAppAsync('The layout direction changed');
  },
};
