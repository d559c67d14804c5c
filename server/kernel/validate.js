import { errorMessage, errors } from '@sekka/core/contract/index.js';
import * as z from 'zod';
import { Refusal } from './refusal.js';

const WORDING = { ar: { error: z.locales.ar().localeError }, en: { error: z.locales.en().localeError } };
const MOST_ISSUES = 10;

/** The clean value, or a refusal whose `fields` say what is wrong with each field. */
export function validate(schema, value, language) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const issues = schema.safeParse(value, WORDING[language]).error.issues.slice(0, MOST_ISSUES);
  const wordsOf = ({ message }) => (message in errors ? errorMessage(message, language) : message);
  const fields = Object.fromEntries(issues.map((issue) => [issue.path.join('.'), wordsOf(issue)]));
  const [first] = issues;
  const explainsItself = first.message in errors && first.message !== 'required';
  if (explainsItself) throw Object.assign(new Refusal(first.message, { fields }), { status: 400 });
  const detail = [first.path.join('.'), wordsOf(first)].filter(Boolean).join(': ');
  throw new Refusal('invalid_request', { detail, fields });
}
