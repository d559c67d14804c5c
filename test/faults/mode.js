/** How hard to play: 'quick', 'full' or 'soak'. A scenario that is run by itself plays its quick form. */
export const mode = process.env.FAULTS_MODE ?? 'quick';
export const isQuick = mode === 'quick';
