import { existsSync } from 'node:fs';

/** Runs a command, with the settings of .env where the environment has none. A failure is one plain message. */
export async function runCommand(command) {
  if (existsSync('.env')) process.loadEnvFile();
  try {
    await command();
  } catch (error) {
    const unreachable = error.syscall === 'connect' || error.syscall === 'getaddrinfo' || error.errors;
    const hint = unreachable || error.severity === 'FATAL' ? 'Cannot use PostgreSQL at DATABASE_URL: ' : '';
    console.error(hint + (error.message || error.code));
    process.exit(1);
  }
}
