import { isUnknown } from '@sekka/core/client/tolerant.js';
import { isRtlLanguage } from '@sekka/core/format/direction.js';
import { createStore } from 'zustand/vanilla';

const SIGNED_OUT = 'signedOut';

/**
 * The language and the theme. They belong to the account, and the phone takes them from it at each sign-in. Before the
 * first sign-in they follow the phone's own settings.
 */
export function createPreferences({ adapters, i18n, storage }) {
  const store = createStore(() => ({ language: i18n.language, theme: 'system' }));
  const savedLook = storage.cache('preferences', 1);
  const savedChoices = storage.cache('preferenceChoices', 1);
  let look = {};
  let choices = {
    /** What was chosen here and has not reached the account, by the id of the captain who chose it. */
    unsent: {},
    /** The captain whose account the present look was taken from. */
    takenFrom: null,
    /** The phone's own language at the last launch. */
    phoneLanguage: null,
  };
  let chooser = SIGNED_OUT;

  function note(changes) {
    choices = { ...choices, ...changes };
    return savedChoices.write(choices);
  }

  const setUnsent = (byChooser) => note({ unsent: { ...choices.unsent, ...byChooser } });

  async function apply() {
    const { language = i18n.language } = look;
    if (language !== i18n.language) await i18n.changeLanguage(language);
    store.setState({ ...look });
    await adapters.direction.apply(isRtlLanguage(language));
  }

  /** It saves first, because a new direction restarts the app. */
  async function show(changes) {
    look = { ...look, ...changes };
    await savedLook.write(look);
    await apply();
  }

  /** `choose({ language })` or `choose({ theme })`. */
  async function choose(choice) {
    await setUnsent({ [chooser]: { ...choices.unsent[chooser], ...choice } });
    await show(choice);
  }

  return {
    store,
    choose,

    unsentOf: (captainId) => choices.unsent[captainId],

    /** Takes what `unsentOf` gave. A choice made since then stays unsent. */
    markSent: (captainId, sent) => choices.unsent[captainId] === sent && setUnsent({ [captainId]: undefined }),

    /** Shows the account's language and theme, once for each sign-in. */
    async takeFrom({ id, language, theme }) {
      if (choices.takenFrom === id) return;
      const known = Object.entries({ language, theme }).filter(([, value]) => !isUnknown(value));
      await show({ ...Object.fromEntries(known), ...choices.unsent[id] });
      await note({ takenFrom: id });
    },

    /** Changing the phone's own language is a choice too. */
    async load() {
      const phoneLanguage = i18n.language;
      look = (await savedLook.read()) ?? look;
      choices = (await savedChoices.read()) ?? choices;
      const before = choices.phoneLanguage;
      if (before !== phoneLanguage) await note({ phoneLanguage });
      await (before && before !== phoneLanguage ? choose({ language: phoneLanguage }) : apply());
    },

    /** A language chosen on the sign-in screen is the choice of whoever then signs in. */
    async open(captainId) {
      chooser = captainId;
      const { [SIGNED_OUT]: atSignIn, [captainId]: earlier } = choices.unsent;
      if (atSignIn) await setUnsent({ [SIGNED_OUT]: undefined, [captainId]: { ...earlier, ...atSignIn } });
    },

    async close({ signedOut }) {
      chooser = SIGNED_OUT;
      if (signedOut) await note({ takenFrom: null });
    },
  };
}
