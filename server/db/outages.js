/**
 * PostgreSQL enforces these itself, so they also free the locks of a server that has lost its network. A parameter of
 * the same name in the database's address takes their place.
 */
export const TIMEOUTS_MS = {
  lock_timeout: 3_000,
  statement_timeout: 20_000,
  idle_in_transaction_session_timeout: 10_000,
};

/** The same database's address for migrations and other bulk work, which may take as long as they need. */
export const withoutTimeouts = (url) =>
  Object.keys(TIMEOUTS_MS).reduce((address, name) => `${address}${address.includes('?') ? '&' : '?'}${name}=0`, url);

export const isLockTimeout = (error) => error?.code === '55P03';

// In order: a broken connection, a lack of resources, a shutdown or a statement timeout, a lock timeout, an idle
// transaction that was ended, and a standby that has not been promoted yet.
const OUTAGE_STATES = /^(08...|53...|57...|55P03|25P03|25006)$/;
const NETWORK_CODES = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
// The driver gives these errors no code.
const DRIVER_MESSAGES = /Connection terminated|is not queryable|timeout expired/;

/** Whether the error says that the database is away or busy, so that the same request may succeed later. */
export const isOutage = (error) =>
  OUTAGE_STATES.test(error?.code) ||
  NETWORK_CODES.test(error?.code) ||
  error?.name === 'KnexTimeoutError' ||
  (!error?.code && DRIVER_MESSAGES.test(error?.message));
