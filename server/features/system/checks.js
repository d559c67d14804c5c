import { randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { summaryOf } from '../../kernel/scrub.js';
import { within } from '../../kernel/within.js';

const JOB_MS = 5000;
const TEST_TEXT = 'Sekka Captain: a test | كابتن سكة: رسالة تجربة';

/** One real use of each part. The SMS goes straight to the gateway, so that an unknown outcome shows as a failure. */
export function createChecks({ clock, jobs, sms, mail, fileStore, staff, webhooks }) {
  const testJobs = new EventEmitter();

  async function files() {
    const key = `${randomBytes(16).toString('hex')}.probe`;
    await fileStore.put(key, Buffer.from(key), 'text/plain');
    const stored = await text(await fileStore.read(key));
    await fileStore.remove(key);
    if (stored !== key) throw new Error('The file store gave back other bytes than it was given');
  }

  const checks = {
    files,
    sms: ({ phone }) => sms.send({ phone, text: TEST_TEXT }),
    mail: async (_, caller) =>
      mail.send({ to: (await staff.get(caller.id)).email, subject: TEST_TEXT, text: TEST_TEXT }),
    webhooks() {
      if (!webhooks) throw new Error('WEBHOOK_URL is not set');
      const body = JSON.stringify({ type: 'system.test', timestamp: clock.now(), data: {} });
      return webhooks.send({ id: `test_${randomUUID()}`, body });
    },
    async jobs() {
      const ran = once(testJobs, 'ran');
      await jobs.enqueue('test', {});
      await within(JOB_MS, 'A stored job did not start', ran);
    },
  };

  async function run(request, caller) {
    try {
      await checks[request.part](request, caller);
      return { passed: true, error: null };
    } catch (error) {
      return { passed: false, error: summaryOf(error) };
    }
  }

  async function requireFiles() {
    const { error } = await run({ part: 'files' });
    if (error) throw new Error(`Cannot store files in FILES_DIR, or in S3_BUCKET if that is set: ${error}`);
  }

  return { run, requireFiles, queues: { test: { concurrency: 10, run: () => testJobs.emit('ran') } } };
}
