import { PostgresUnreachable } from '../backend/postgres.js';

/** Ends a dev command that could not start. A cause that the developer can put right is printed as one line. */
export function failToStart(error) {
  const isPortTaken = error.code === 'EADDRINUSE' || /^Port \d+ is already in use/.test(error.message);
  if (isPortTaken) console.error(`Port ${error.port ?? process.env.PORT} is taken. Set PORT to another.`);
  else console.error(error instanceof PostgresUnreachable ? error.message : error);
  process.exit(1);
}
