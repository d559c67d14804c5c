import { LANGUAGES } from '@sekka/core/contract/enums.js';
import Negotiator from 'negotiator';

/** Arabic, unless Accept-Language prefers English. */
export const languageOf = (request) => new Negotiator(request).language(LANGUAGES) ?? 'ar';
