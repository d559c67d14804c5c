/** i18next's options for two modules that export their namespaces. The keys of `common` work from any namespace. */
export const i18nOptions = (language, { ar, en }) => ({
  lng: language,
  fallbackLng: 'ar',
  resources: { ar: { ...ar }, en: { ...en } },
  ns: Object.keys(ar),
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
