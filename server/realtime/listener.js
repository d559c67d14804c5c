import pg from 'pg';

const RETRY_MS = 500;
const PROBE_MS = 15_000;

/** A LISTEN connection that notices when it is cut, even silently, and comes back. */
export function createListener({ connection, channel, receive, onReconnect, logger }) {
  let client = null;
  let timer;
  let stopped = false;

  function after(ms, task) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(task, ms);
  }

  const reconnect = () => after(RETRY_MS, () => connect().then(onReconnect, reconnect));

  async function connect() {
    const fresh = new pg.Client({ ...connection, application_name: 'sekka-listener', query_timeout: PROBE_MS });
    const lose = (err) => {
      if (client !== fresh) return;
      logger.warn({ err }, 'lost the listening connection');
      client = null;
      fresh.end();
      reconnect();
    };
    const probe = () => client === fresh && after(PROBE_MS, () => fresh.query('select 1').then(probe, lose));

    fresh.on('error', lose).on('notification', ({ payload }) => receive(payload));
    try {
      await fresh.connect();
      await fresh.query(`listen ${channel}`);
    } catch (error) {
      fresh.end();
      throw error;
    }
    if (stopped) return fresh.end();
    client = fresh;
    probe();
  }

  return {
    start: connect,
    isListening: () => client !== null,
    async stop() {
      const last = client;
      stopped = true;
      client = null;
      clearTimeout(timer);
      await last?.end();
    },
  };
}
