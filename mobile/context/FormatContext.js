import { createFormat } from '@sekka/core/format/index.js';
import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const FormatContext = createContext(null);

export function FormatProvider({ calendar, children }) {
  const { language } = useTranslation().i18n;
  const format = useMemo(() => createFormat({ language, calendar }), [language, calendar]);
  return <FormatContext value={format}>{children}</FormatContext>;
}

export const useFormat = () => useContext(FormatContext);
