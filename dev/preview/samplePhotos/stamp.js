/**
 * A sample photo carries its number in a row of black and white squares at its top left corner. They survive
 * compression, so a journey can tell which photo reached which step.
 */
export const STAMP = { cells: 8, cellShare: 1 / 128 };

export const stampCellsOf = (number) => Array.from({ length: STAMP.cells }, (_, bit) => Boolean((number >> bit) & 1));
export const numberOfStamp = (cells) => cells.reduce((number, isLit, bit) => number + (Number(isLit) << bit), 0);
