import { LIMITS } from '../rules/limits.js';

/** Every row of a short list, such as the areas. `list` is a client's method for the route. */
export async function allPages(list, query) {
  const { items, nextCursor } = await list({ query: { limit: LIMITS.pageRows, ...query } });
  return nextCursor ? [...items, ...(await allPages(list, { ...query, cursor: nextCursor }))] : items;
}
