import { errorMessage, errors } from '@sekka/core/contract/index.js';
import * as z from 'zod';
import { Refusal } from './refusal.js';

const WORDING = { ar: { error: z.locales.ar().localeError }, en: { error: z.locales.en().localeError } };
const MOST_ISSUES = 10;

/** The path to the first text that PostgreSQL cannot store, because it holds NUL or half of a surrogate pair. */
function pathToUnstorable(value) {
  if (typeof value === 'string') return value.isWellFormed() && !value.includes('\0') ? null : [];
  if (typeof value !== 'object') return null;
  for (const key in value) {
    const path = pathToUnstorable(value[key]);
    if (path) return [key, ...path];
  }
  return null;
}

function refusalOf(issues, language) {
  const wordsOf = ({ message }) => (message in errors ? errorMessage(message, language) : message);
  const fields = Object.fromEntries(issues.map((issue) => [issue.path.join('.'), wordsOf(issue)]));
  const [first] = issues;
  const hasOwnCode = first.message in errors && errors[first.message].sentAs !== 'invalid_request';
  if (hasOwnCode) return Object.assign(new Refusal(first.message, { fields }), { status: 400 });
  const detail = [first.path.join('.'), wordsOf(first)].filter(Boolean).join(': ');
  return new Refusal('invalid_request', { detail, fields });
}

/** The clean value, or a refusal whose `fields` say what is wrong with each field. */
export function validate(schema, value, language) {
  const { success, data } = schema.safeParse(value);
  if (!success)
    throw refusalOf(schema.safeParse(value, WORDING[language]).error.issues.slice(0, MOST_ISSUES), language);
  const path = pathToUnstorable(data);
  if (path) throw refusalOf([{ path, message: 'unstorable_text' }], language);
  return data;
}
