const PASS_PERCENT = 80;

/** The fewest right answers that pass. */
export const passMark = (questions) => Math.ceil((questions * PASS_PERCENT) / 100);
