import { createEmitter } from '@sekka/core/client/emitter.js';
import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';
import { backoffMs, createAlarm } from '../../utils/retry.js';
import { changing, createQueue, without } from './queue.js';
import { createSender } from './sender.js';

/**
 * Requests that must reach the server once, in order, whatever the signal does. Throughout the app, an `entry` is one of
 * these queued requests. docs/change/offline.md describes the outbox.
 */
export function createOutbox({ adapters, api, clock, connectivity, i18n, lifecycle, realtime }) {
  const { files, network, newId, storage } = adapters;
  const store = createStore(() => ({
    /** Oldest first, each with its `state`: 'waiting', 'sending' or 'refused'. A confirmed entry leaves. */
    entries: [],
    /** An earlier queue is on the phone that this version cannot read. */
    hasUnreadable: false,
  }));
  const confirmed = createEmitter();
  const nextLoad = createAlarm();
  let queue = null;
  let sender = null;
  let stopListening = ignore;

  function stateOf({ id, refusal }) {
    if (refusal) return 'refused';
    return sender?.isSending(id) ? 'sending' : 'waiting';
  }

  function publish() {
    const entries = queue?.entries().map((entry) => ({ ...entry, state: stateOf(entry) })) ?? [];
    store.setState({ entries, hasUnreadable: Boolean(queue?.hasUnreadable()) });
  }

  async function startSending(failures = 0) {
    const opened = queue;
    await opened?.load().catch(ignore);
    if (!opened || opened !== queue || sender) return;
    if (!queue.isLoaded()) return nextLoad.set(backoffMs(failures), () => startSending(failures + 1));
    sender = createSender({ api, files, i18n, queue, onChange: publish, onConfirmed: confirmed.emit });
    sender.drain();
  }

  const keepPhoto = async ({ uri, field }) => ({ name: await files.keep(uri), field, fileKey: null });
  const removePhoto = (photo) => photo && files.remove(photo.name).catch(ignore);

  async function change(opened, edit, newPhoto) {
    try {
      await opened.change(edit);
    } catch (error) {
      await removePhoto(newPhoto);
      throw error;
    }
    sender?.drain();
  }

  const sendNow = () => sender?.sendNow();
  const hurry = () => sender?.hurry();

  connectivity.onOnline(hurry);
  realtime.onCatchUp(hurry);
  lifecycle.onWake(() => sender?.sendIfDue());
  // The reply could not be read, so what it would have told has to be asked for.
  confirmed.on(({ reply }) => reply === null && realtime.catchUp());
  lifecycle.onResume(sendNow);

  return {
    store,
    sendNow,
    /**
     * `({ entry, reply })`, just before the entry leaves. A repeat may get the reply that its first try did.
     * `reply` is null where it could not be read.
     */
    onConfirmed: confirmed.on,

    /**
     * Gives the entry once it is saved, and rejects if it could not be: show that. `route` names a route of the contract
     * and `request` is its `{ params, body }`. `photo` is `{ uri, field }`: the file is copied, uploaded first, and its
     * key put in that field of the body. A refusal halts the later entries of the same `lane`, and no others.
     * `id` is the Idempotency-Key. `meta` is the caller's own, and is not sent.
     */
    async add({ id = newId(), lane, route, request, photo, meta = {} }) {
      const opened = queue;
      const createdAt = new Date(clock.now()).toISOString();
      const kept = photo ? await keepPhoto(photo) : null;
      const entry = { id, lane, route, request, photo: kept, meta, createdAt, refusal: null };
      await change(opened, (entries) => [...entries, entry], kept);
      return entry;
    },

    /** Sends a refused entry again, with the photo at `photoUri` in place of its own if that is given. */
    async retry(id, { photoUri } = {}) {
      const opened = queue;
      const entry = opened.entries().find((queued) => queued.id === id);
      if (!entry?.refusal) return;
      const retaken = photoUri && (await keepPhoto({ uri: photoUri, field: entry.photo.field }));
      const photo = retaken || (entry.photo && { ...entry.photo, fileKey: null });
      await change(opened, changing(id, { photo, refusal: null }), retaken);
      if (retaken) await removePhoto(entry.photo);
    },

    /** Sends a request without its optional photo, unless that has been uploaded meanwhile. */
    async dropPhoto(id) {
      const { photo } = queue.entries().find((queued) => queued.id === id) ?? {};
      if (!photo || photo.fileKey) return;
      await change(queue, changing(id, { photo: null }));
      sendNow();
      await removePhoto(photo);
    },

    /** Gives entries up, with their photos. Only the captain's own choice leads here. */
    async discard(...ids) {
      const photos = queue.entries().map((entry) => ids.includes(entry.id) && entry.photo);
      await change(queue, without(ids));
      await Promise.all(photos.map(removePhoto));
    },

    async open(captainId) {
      queue = createQueue({ storage, captainId, onChange: publish });
      await queue.load().catch(ignore);
    },

    run() {
      stopListening = network.onChange((isConnected) => isConnected && sendNow());
      return startSending();
    },

    async close() {
      const closing = queue?.close();
      stopListening();
      nextLoad.clear();
      // A closed queue has no entries, so draining it cancels every retry timer.
      sender?.drain();
      queue = sender = null;
      publish();
      await closing;
    },
  };
}
