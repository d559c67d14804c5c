import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { usePullToRefresh } from './usePullToRefresh.js';

/**
 * A page: `header`, content that scrolls, and a pinned `footer`, clear of the safe areas and the keyboard.
 * `form` makes it white with wider gutters. `inTabs` leaves the bottom inset to the tab bar.
 * With `scroll={false}` the content fills the page with no gutters, as a list or a map needs.
 */
export function Screen({
  header,
  footer,
  scroll = true,
  form,
  inTabs,
  onRefresh,
  contentStyle,
  scrollProps,
  children,
}) {
  const { colors, space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  // The keyboard's place is told from the top of the window, and a banner may have pushed the page down from there.
  const pageTop = useSafeAreaFrame().y;

  const gutters = { paddingHorizontal: form ? space.xxl : space.lg };
  const frame = {
    backgroundColor: form ? colors.card : colors.page,
    paddingTop: header ? 0 : insets.top,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, frame]}>
      {header}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={pageTop} style={styles.fill}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...pull} />}
            contentContainerStyle={[styles.content, gutters, contentStyle]}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <View style={[styles.footer, gutters]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.gap, paddingTop: space.lg, paddingBottom: space.xxl },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
}));
