/** How a sign-in is kept in the secure store. */
export const SESSION_KEY = 'session';
const VERSION = 1;

export const packSession = ({ captainId, accessToken, refreshToken }) =>
  JSON.stringify({ version: VERSION, captainId, accessToken, refreshToken });

export function unpackSession(text) {
  const { version, ...signIn } = JSON.parse(text ?? '{}');
  return version === VERSION ? signIn : null;
}
