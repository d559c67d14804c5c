export const between = (min, max) => min + Math.random() * (max - min);
export const wholeBetween = (min, max) => Math.floor(between(min, max + 1));
export const oneOf = (choices) => choices[wholeBetween(0, choices.length - 1)];
