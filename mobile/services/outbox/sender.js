import { ApiError } from '@sekka/core/client/ApiError.js';
import { errorMessage } from '@sekka/core/contract/app.js';
import { ignore } from '../../utils/ignore.js';
import { backoffMs, createAlarm } from '../../utils/retry.js';
import { changing, without } from './queue.js';

/** Any 2xx confirms a write, also one whose body this version cannot read. */
const nullIfAccepted = (error) => (error.wasAccepted ? null : Promise.reject(error));

/** An upload whose reply cannot be read has given no key for the photo, and sending it again would only use up data. */
const isFinal = (error) => error instanceof ApiError && (!error.retryable || error.wasAccepted);

/** Sends one captain's queue. Each lane has one request in flight, for its oldest entry, and waits for no other lane. */
export function createSender({ api, files, i18n, queue, onChange, onConfirmed }) {
  /** By the id of an entry that is at the head of its lane. */
  const attempts = new Map();

  const isQueued = ({ id }) => queue.entries().some((entry) => entry.id === id);

  async function upload({ id, photo }) {
    // A phone reports a file that is gone as a network failure, which would be retried for ever.
    if (!(await files.list()).includes(photo.name)) {
      throw new ApiError({ status: 404, code: 'unknown_photo', message: errorMessage('unknown_photo', i18n.language) });
    }
    const { fileKey } = await api.uploadPhoto({ file: photo.name, idempotencyKey: id });
    await queue.note(changing(id, { photo: { ...photo, fileKey } })).catch(ignore);
    return fileKey;
  }

  async function deliver(entry) {
    const { id, route, request, photo } = entry;
    const body = photo ? { ...request.body, [photo.field]: photo.fileKey ?? (await upload(entry)) } : request.body;
    if (!isQueued(entry)) return;
    const reply = await api[route]({ ...request, body, idempotencyKey: id }).catch(nullIfAccepted);
    onConfirmed({ entry, reply });
    await queue.note(without([id]));
    if (photo) await files.remove(photo.name);
  }

  async function attempt(entry) {
    const tries = attempts.get(entry.id) ?? { failures: 0, alarm: createAlarm() };
    attempts.set(entry.id, Object.assign(tries, { isSending: true, isDue: false }));
    try {
      await deliver(entry);
    } catch (error) {
      if (isFinal(error)) {
        await queue.note(changing(entry.id, { refusal: { code: error.code, message: error.message } })).catch(ignore);
        tries.isDue = true;
      } else if (isQueued(entry)) {
        tries.alarm.set(backoffMs(tries.failures++), () => endWait(tries, { wasHurried: false }));
      }
    }
    tries.isSending = false;
    drain();
  }

  function endWait(tries, changes) {
    if (tries.isSending) return;
    tries.alarm.clear();
    Object.assign(tries, changes, { isDue: true });
    drain();
  }

  function drain() {
    const heads = new Map();
    for (const entry of queue.entries()) if (!heads.has(entry.lane)) heads.set(entry.lane, entry);
    for (const [id, { alarm }] of attempts) {
      if (isQueued({ id })) continue;
      alarm.clear();
      attempts.delete(id);
    }
    for (const entry of heads.values()) if (!entry.refusal && (attempts.get(entry.id)?.isDue ?? true)) attempt(entry);
    onChange();
  }

  return {
    drain,
    isSending: (id) => Boolean(attempts.get(id)?.isSending),
    sendNow: () => [...attempts.values()].forEach((tries) => endWait(tries)),
    /**
     * Like `sendNow`, but skips a request that was already retried early last time. Otherwise a connection that carries
     * small calls but no photo would use up the captain's data.
     */
    hurry: () => [...attempts.values()].forEach((tries) => tries.wasHurried || endWait(tries, { wasHurried: true })),
    sendIfDue: () => [...attempts.values()].forEach(({ alarm }) => alarm.ringIfDue()),
  };
}
