import { searchKey } from '@sekka/core/rules/typing.js';

// People type a place with or without its article.
const ARTICLES = /(^| )(ال|[ae]l )/g;

/**
 * The picker's rows for what was typed, in either language: each governorate that has areas, as a `heading` over its
 * `area` rows with the open ones first, and then those that have none yet.
 */
export function areaRows({ areas, governorates }, typed) {
  const words = searchKey(typed).replace(ARTICLES, ' ').split(' ');
  function matches(...places) {
    const names = places.map(({ nameAr, nameEn }) => searchKey(`${nameAr}|${nameEn}`).replace(/ /g, '')).join('|');
    return words.every((word) => names.includes(word));
  }

  const served = [];
  const unserved = [];
  for (const governorate of governorates) {
    const own = areas.filter(({ governorateId }) => governorateId === governorate.id);
    const found = own.filter((area) => matches(area, governorate)).sort((a, b) => b.open - a.open);
    if (found.length) served.push({ governorate, found });
    if (!own.length && matches(governorate)) unserved.push(governorate);
  }

  const row = (type) => (place) => ({ type, place, key: `${type}:${place.id}` });
  return [
    ...served
      .sort((a, b) => b.found[0].open - a.found[0].open)
      .flatMap(({ governorate, found }) => [row('heading')(governorate), ...found.map(row('area'))]),
    ...(unserved.length ? [{ type: 'heading', key: 'unserved' }] : []),
    ...unserved.map(row('governorate')),
  ];
}
