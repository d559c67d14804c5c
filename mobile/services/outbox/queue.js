import pLimit from 'p-limit';
import { ignore } from '../../utils/ignore.js';
import { openSavedEntries } from './savedEntries.js';

/** One captain's entries, oldest first. Changes are made one at a time, and `onChange` follows each. */
export function createQueue({ storage, captainId, onChange }) {
  const limit = pLimit(1);
  let saved = null;
  let isOpen = true;

  const inTurn = (work) =>
    limit(async () => {
      if (!isOpen) throw new Error('The captain has signed out');
      saved ??= await openSavedEntries(storage, captainId);
      try {
        await work();
      } finally {
        onChange();
      }
    });

  return {
    entries: () => (isOpen && saved ? saved.entries : []),
    isLoaded: () => saved !== null,
    hasUnreadable: () => Boolean(saved?.hasUnreadable),
    load: () => inTurn(ignore),

    /** Makes a change that the captain asked for. It takes effect only once it has been saved. */
    change: (edit) =>
      inTurn(async () => {
        const entries = edit(saved.entries);
        await saved.write(entries);
        saved.entries = entries;
      }),

    /**
     * Records what the server answered. It takes effect even if saving fails, so a full phone still empties its queue.
     * After a restart the request is then repeated, and gets the same answer.
     */
    note: (edit) =>
      inTurn(() => {
        saved.entries = edit(saved.entries);
        return saved.write(saved.entries);
      }),

    close() {
      isOpen = false;
      return limit(ignore);
    },
  };
}

export const changing = (id, changes) => (entries) =>
  entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry));

export const without = (ids) => (entries) => entries.filter((entry) => !ids.includes(entry.id));
