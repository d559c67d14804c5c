/** What the captain has typed and not yet sent, by name. It outlives its screen and the app, but not a sign-out. */
export function createDrafts({ storage }) {
  let drafts = {};
  let saved = null;

  return {
    get: (name) => drafts[name],

    /** With no value, it forgets the draft. */
    set(name, value) {
      drafts = { ...drafts, [name]: value };
      return saved?.write(drafts);
    },

    async open(captainId) {
      saved = storage.cache(`drafts:${captainId}`, 1);
      drafts = (await saved.read()) ?? {};
    },

    async close({ signedOut }) {
      if (signedOut) await saved?.remove();
      saved = null;
    },
  };
}
