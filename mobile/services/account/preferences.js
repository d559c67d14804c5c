import { isRtlLanguage } from '@sekka/core/format/direction.js';
import { createStore } from 'zustand/vanilla';

/** The language and the theme. Until the captain chooses, they follow the phone. */
export function createPreferences({ adapters, i18n, storage }) {
  const store = createStore(() => ({ language: i18n.language, theme: 'system' }));
  const saved = storage.cache('preferences', 1);
  let chosen = {};

  async function apply() {
    const { language = i18n.language } = chosen;
    if (language !== i18n.language) await i18n.changeLanguage(language);
    store.setState(chosen);
    await adapters.direction.apply(isRtlLanguage(language));
  }

  return {
    store,
    hasChosen: (name) => name in chosen,

    /** `choose({ language })` or `choose({ theme })`. It is saved first, because a new direction restarts the app. */
    async choose(choice) {
      chosen = { ...chosen, ...choice };
      await saved.write(chosen);
      await apply();
    },

    async load() {
      chosen = (await saved.read()) ?? {};
      await apply();
    },
  };
}
