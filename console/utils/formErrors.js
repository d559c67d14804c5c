import { errorMessage, errors } from '@sekka/core/contract/index.js';

/** What a typed field holds in place of a value while its text cannot be read. */
export const mistyped = (message) => ({ mistyped: message });

/** The message of each such field, by its path. */
export function mistypedIn(value, path = []) {
  if (value?.mistyped) return { [path.join('.')]: value.mistyped };
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return Object.assign({}, ...children.map(([key, child]) => mistypedIn(child, [...path, key])));
}

const BOUNDS = { too_big: 'most', too_small: 'least' };

function wordsFor({ code, message, origin, input, minimum, maximum, inclusive }, { t, language }) {
  if (message in errors) return errorMessage(message, language);
  if ((input ?? '') === '') return errorMessage('required', language);
  if (code === 'invalid_type' && typeof input === 'number') return t('form.whole');
  if (code === 'too_small' && inclusive === false) return t('form.above', { limit: minimum });
  return t([`form.${BOUNDS[code]}.${origin}`, 'form.invalid'], { limit: minimum ?? maximum });
}

/** Each field's first issue with a schema of the contract, in words, by its path. */
export function schemaErrors(schema, body, i18n) {
  const issues = schema?.safeParse(body, { reportInput: true }).error?.issues ?? [];
  return Object.fromEntries(issues.toReversed().map((issue) => [issue.path.join('.'), wordsFor(issue, i18n)]));
}
