import { ID_SIDES, LICENCE } from '@sekka/core/rules/accounts/documents.js';
import { birthDateOf } from '@sekka/core/rules/accounts/identity.js';
import { differenceInYears } from 'date-fns/differenceInYears';
import { cairo } from '../../kernel/cairo.js';
import { Refusal } from '../../kernel/refusal.js';
import { identityQueries } from './identityQueries.js';

const YOUNGEST_YEARS = 18;

/** What a reviewer reads from a captain's documents, and the other accounts that share it. */
export function createIdentity(services) {
  const { clock, events, secrets, captains, documents } = services;
  const queries = identityQueries(services);

  function saveNumber(captainId, nationalId) {
    const born = birthDateOf(nationalId);
    if (differenceInYears(cairo.dateOf(clock.now()), born) < YOUNGEST_YEARS) {
      throw new Refusal('under_age', { born }, { fields: ['nationalId'] });
    }
    return queries.saveNumber({ captainId, numberHash: secrets.keyedHash('national-id', nationalId) });
  }

  async function recordId(captain, { nationalId, expiresOn }) {
    if (nationalId) await saveNumber(captain.id, nationalId);
    if (nationalId === null) await queries.deleteNumber(captain.id);
    for (const side of ID_SIDES) await documents.record(await documents.find(captain, side), { expiresOn });
  }

  // The recorded ID number is cleared, because an applicant's new photo may be of another card.
  events.on('document.photographed', async ({ captain, document }) => {
    if (ID_SIDES.includes(document.kind)) await recordId(captain, { nationalId: null, expiresOn: null });
  });

  // A suspended captain must not be able to shed the suspension by deleting the account and applying again.
  events.on('captain.erasing', async ({ captain }) => {
    if (captain.status !== 'suspended') await queries.deleteNumber(captain.id);
  });

  return {
    record: (captainId, { nationalId, idExpiresOn, plate, licenceExpiresOn }) =>
      captains.withAccount(captainId, async (captain) => {
        await recordId(captain, { nationalId, expiresOn: idExpiresOn });
        if (plate === undefined && licenceExpiresOn === undefined) return;
        await documents.record(await documents.find(captain, LICENCE), { plate, expiresOn: licenceExpiresOn });
      }),

    /** The captain's documents with what was read from them, and the accounts that match. */
    async of(captain) {
      const onFile = await documents.of(captain);
      const [card, licence] = ['id_back', LICENCE].map((wanted) => onFile.find(({ kind }) => kind === wanted));
      const identity = {
        hasNationalId: await queries.hasNumber(captain.id),
        idExpiresOn: card.expiresOn,
        plate: licence?.plate ?? null,
        licenceExpiresOn: licence?.expiresOn ?? null,
      };
      return { documents: onFile, identity, matches: await queries.matches(captain) };
    },
  };
}
