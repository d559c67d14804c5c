import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';
import { tones } from './tones.js';
import { useMotion } from './useMotion.js';

const readingMs = (text) => Math.max(3500, text.length * 80);

/** The height of the tab bar, or of a pinned main button. */
const FOOT = 80;

/** It appears low on the screen, clear of the title, the main button and the keyboard, and lets taps through. */
export function Toast({ text, tone, onHide }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = FOOT + insets.bottom + (Keyboard.isVisible() ? Keyboard.metrics().height : 0);
  const spring = useMotion('spring');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(onHide, readingMs(text));
    return () => clearTimeout(timer);
  }, [text, onHide]);

  return (
    <View role="alert" style={[styles.place, { bottom }]}>
      <Animated.View style={[styles.toast, spring]}>
        <IconTile round size={36} tone={tone} icon={tones[tone].icon} />
        <Text variant="label" color="onSecond" style={styles.text}>
          {text}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  place: { position: 'absolute', start: 0, end: 0, alignItems: 'center', padding: space.md, pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    // The border sets the toast off from dark cards, which have the same colour.
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.second,
    boxShadow: shadow.card,
  },
  text: { flexShrink: 1, marginEnd: space.md },
}));
