/** One word, but for names that are written as two, such as عبد الرحمن, أبو بكر, Abd El Rahman and نور الدين. */
const FIRST_NAME = /^(?:(?:عبد|[أا]بو|abd(?:[ -]?[aeu]l)?|abo?u|abo)\s+)?\S+(?:\s+(?:الدين|الله)(?!\S))?/i;

export const firstNameOf = (name) => FIRST_NAME.exec(name ?? '')?.[0] ?? null;
