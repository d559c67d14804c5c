import { useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '../../context/ThemeContext.js';

const keepsTouch = () => true;

/**
 * Fills the window, above whatever opened before it. Android's back button and VoiceOver's escape call `onDismiss`.
 *
 * On iOS a `Modal` is a view controller. It never opens while the camera or the share sheet is up, and one that closes
 * together with a modal of its own stays on screen. An offer can come at any moment, so there this is a plain view.
 */
export function ModalLayer({ label, transparent, onDismiss, children }) {
  const { direction } = useTheme();
  const content = (
    <SafeAreaProvider>
      <View dir={direction} tabIndex={-1} style={styles.focusStart} onAccessibilityEscape={onDismiss}>
        {children}
      </View>
    </SafeAreaProvider>
  );

  if (Platform.OS === 'ios') return <OverWindow>{content}</OverWindow>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent={transparent}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}

/** Like a `Modal`, it takes the keyboard from the page, and no touch passes from it to the control that holds it. */
function OverWindow({ children }) {
  useEffect(() => void Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View style={styles.fill} onStartShouldSetResponder={keepsTouch}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser moves the focus into a modal as it opens, and would outline whatever came first in it.
  focusStart: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
