import { directionOf } from '@sekka/core/format/direction.js';
import { TextInput } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { MAX_TEXT_SCALE } from './Text.js';

// Whatever holds the input draws its own ring for the focus.
const noOutline = { outlineStyle: 'solid', outlineWidth: 0 };

/** A bare `TextInput` in the theme's colours, which reads the way of its text. `ltr` is for phones, codes and IBANs. */
export function Input({ ltr, style, ...props }) {
  const { colors, dark, direction, isRtl } = useTheme();
  // A browser reads `dir` and iOS the style. Without them, the groups of a phone number come out backwards in Arabic.
  const writingDirection = ltr ? 'ltr' : directionOf(props.value ?? '', direction);
  return (
    <TextInput
      dir={writingDirection}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accentIcon}
      style={[noOutline, { color: colors.text, textAlign: isRtl && !ltr ? 'right' : 'left', writingDirection }, style]}
      {...props}
    />
  );
}
