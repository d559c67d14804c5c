import { motion, palettes, radius, shadow, size, space } from '@sekka/core/design/tokens.js';
import { hasArabic, isRtlLanguage } from '@sekka/core/format/direction.js';
import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { fontStyle } from '../assets/fonts.js';

const ThemeContext = createContext(null);

function createTheme(dark, isRtl) {
  const colors = dark ? palettes.dark : palettes.light;
  return {
    dark,
    isRtl,
    direction: isRtl ? 'rtl' : 'ltr',
    colors,
    space,
    radius,
    size,
    motion,
    shadow,
    /** What sets a card off from the page. A shadow cannot be seen in the dark, so a hairline does it there. */
    lift: dark ? { borderWidth: 1, borderColor: colors.track } : { boxShadow: shadow.card },
    font: (variant, text = '') => fontStyle(variant, isRtl || hasArabic(text)),
  };
}

/** `scheme` is 'light', 'dark' or 'system'. The direction follows the language of the `I18nextProvider` above. */
export function ThemeProvider({ scheme = 'system', children }) {
  const systemScheme = useColorScheme();
  const { i18n } = useTranslation();
  const dark = (scheme === 'system' ? systemScheme : scheme) === 'dark';
  const isRtl = isRtlLanguage(i18n.language);
  const theme = useMemo(() => createTheme(dark, isRtl), [dark, isRtl]);

  // A browser reads `dir`. A phone reads the style, which holds even where the system's own flag failed to change.
  return (
    <ThemeContext value={theme}>
      <View dir={theme.direction} style={{ flex: 1, direction: theme.direction, backgroundColor: theme.colors.page }}>
        {children}
      </View>
    </ThemeContext>
  );
}

export const useTheme = () => useContext(ThemeContext);

/** Gives a hook for styles that depend on the theme. They are built once for each theme. */
export function makeStyles(build) {
  const sheets = new WeakMap();
  function sheetFor(theme) {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
