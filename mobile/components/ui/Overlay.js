import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { useMotion } from './useMotion.js';

/** The dimmed layer under a sheet or a dialog. A tap on it, or Android's back button, calls `onDismiss`. */
export function Overlay({ label, onDismiss, style, children }) {
  const { direction } = useTheme();
  const styles = useStyles();
  const fade = useMotion('fade');
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
        <View style={styles.fill} onStartShouldSetResponder={() => true} onResponderRelease={onDismiss} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View dir={direction} style={[styles.layer, style]} onAccessibilityEscape={onDismiss}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  fill: { flex: 1 },
  layer: { flex: 1, pointerEvents: 'box-none' },
}));
