import { Refusal } from '../../kernel/refusal.js';

export function refuseIf(code) {
  if (code) throw new Refusal(code);
}

export const refusalNamingArea = (code, { nameAr, nameEn }) => new Refusal(code, { areaAr: nameAr, areaEn: nameEn });
