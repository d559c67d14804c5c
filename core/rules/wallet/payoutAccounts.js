import { isValidIBAN } from 'ibantools';
import { compact, formatMobile, parseMobile, searchKey, tidy } from '../typing.js';

/** An Egyptian IBAN with no spaces, or null. Banks come and go, so the bank code is not checked. */
export function parseIban(text) {
  const iban = compact(text)
    .toUpperCase()
    .replace(/^IBAN:?/, '');
  return /^EG\d{27}$/.test(iban) && isValidIBAN(iban) ? iban : null;
}

/** `name@instapay`, a mobile number in E.164, or null. A dash in a name is kept: without it, it is another's name. */
export function parseInstapay(text) {
  const address = tidy(text)
    .toLowerCase()
    .replace(/[\s()[\]]/g, '');
  return /^[a-z0-9][\w.-]{0,63}@instapay$/.test(address) ? address : parseMobile(text);
}

const DOTS = '••••';

/** Enough of an address, a number or an IBAN for its owner to know it. A store's hotline is public, and stays whole. */
export function maskAccount(account) {
  const [name, domain] = account.split('@');
  if (domain) return `${name.slice(0, Math.min(3, Math.floor(name.length / 2)))}${DOTS}@${domain}`;
  if (account.length < 8) return account;
  const start = account.startsWith('EG') ? account.slice(0, 4) : formatMobile(account).slice(0, 3);
  return `${start} ${DOTS} ${account.slice(-4)}`;
}

/** In groups, to be checked by eye. */
export const spellAccount = (account) =>
  account.startsWith('EG') ? account.replace(/.{4}(?!$)/g, '$& ') : formatMobile(account);

/** As long as a whole IBAN, mobile number or InstaPay address, so that typing more will not mend it. */
export const looksComplete = (text) => /^(?:[a-z]{2}\d{27}|01\d{9}|.*@.{8})/i.test(compact(text));

const ACCOUNT = /account|a\/c|iban|wallet|beneficiary|recipient|address|number|حساب|ايبان|محفظ|مستفيد|عنوان|رقم/;
const UNUSABLE =
  /closed|invalid|wrong|incorrect|unknown|inactive|dormant|frozen|blocked|no such|not (found|exist|registered|valid)|مغلق|مقفول|اتقفل|غلط|خطا|خاطئ|موقوف|مجمد|(غير|مش) (صحيح|موجود|مسجل|مفعل)/;

/** Whether the bank's reason for a failed transfer says that the account itself cannot take money. */
export const blamesAccount = (reason) => [ACCOUNT, UNUSABLE].every((words) => words.test(searchKey(reason ?? '')));
