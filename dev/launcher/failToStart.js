import { PostgresUnreachable } from '../backend/postgres.js';

/** Ends a dev entry, in one line where the cause is one that the developer can put right. */
export function failToStart(error) {
  const isPortTaken = error.code === 'EADDRINUSE' || /^Port \d+ is already in use/.test(error.message);
  if (isPortTaken) console.error(`Port ${error.port ?? process.env.PORT} is taken. Set PORT to another.`);
  else console.error(error instanceof PostgresUnreachable ? error.message : error);
  process.exit(1);
}
