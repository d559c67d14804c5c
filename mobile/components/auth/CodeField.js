import { CODE } from '@sekka/core/contract/auth.js';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { Text } from '../ui/index.js';

const AUTOFILL = Platform.select({ android: 'sms-otp', default: 'one-time-code' });

/** One real input lies unseen over the boxes, so that typing, pasting and SMS autofill all work as the phone does them. */
export function CodeField({ label, value, isWrong, disabled, onChangeText }) {
  const { dark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE.length }, (_, place) => (
          <View
            key={place}
            style={[
              styles.box,
              isWrong && styles.wrong,
              isFocused && place === value.length && styles.next,
              disabled && styles.disabled,
            ]}
          >
            <Text variant="headline" maxFontSizeMultiplier={1.3}>
              {value[place]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        aria-invalid={isWrong}
        dir="ltr"
        inputMode="numeric"
        autoComplete={AUTOFILL}
        keyboardAppearance={dark ? 'dark' : 'light'}
        selectionColor="transparent"
        editable={!disabled}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, isRtl, radius, space }) => ({
  boxes: { flexDirection: isRtl ? 'row-reverse' : 'row', gap: space.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  next: { borderWidth: 2, borderColor: colors.accentIcon, backgroundColor: colors.accentWash },
  wrong: { borderColor: colors.danger },
  disabled: { borderColor: colors.track, backgroundColor: colors.track },
  // iOS sends no touches to a view that is wholly clear.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
