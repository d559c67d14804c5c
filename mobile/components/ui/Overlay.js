import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { makeStyles } from '../../context/ThemeContext.js';
import { ModalLayer } from './ModalLayer.js';
import { useMotion } from './useMotion.js';

/** The dimmed layer under a sheet or a dialog. A tap on it, or Android's back button, calls `onDismiss`. */
export function Overlay({ label, onDismiss, style, children }) {
  const styles = useStyles();
  const fade = useMotion('fade');
  return (
    <ModalLayer transparent label={label} onDismiss={onDismiss}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
        <View style={styles.fill} onStartShouldSetResponder={() => true} onResponderRelease={onDismiss} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.layer, style]}>{children}</View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  fill: { flex: 1 },
  layer: { flex: 1, pointerEvents: 'box-none' },
}));
