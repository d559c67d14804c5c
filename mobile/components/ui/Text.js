import { directionMark, directionOf, hasArabic, isolate } from '@sekka/core/format/direction.js';
import { Children } from 'react';
import { Text as NativeText, Platform } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';

export const MAX_TEXT_SCALE = 1.5;

// A phone swaps left and right in a mirrored layout, and knows no start or end. A browser is the other way round.
const SIDES = Platform.select({ web: {}, default: { start: 'left', end: 'right' } });

/** The dots of a final yeh hang below the line, where they would be cut off. This gives them room and moves nothing. */
const overhang = ({ fontSize }) => ({ paddingVertical: fontSize / 4, marginVertical: -fontSize / 4 });

/** `variant` is a step of the type scale and `color` a colour's name. `ltr` is for phones, codes and IBANs. */
export function Text({ variant = 'body', color = 'text', align = 'start', ltr, tabular, style, children, ...props }) {
  const theme = useTheme();
  const words = Children.toArray(children)
    .filter((child) => typeof child !== 'object')
    .join('');
  const writingDirection = directionOf(words, theme.direction);
  const font = theme.font(variant, words);
  const content = ltr && theme.isRtl ? isolate(words) : children;
  // Android ignores `writingDirection`, and goes by the first letter.
  const mark = Platform.OS === 'android' && !ltr && directionMark(words, writingDirection);
  return (
    <NativeText
      dir={theme.direction}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        font,
        hasArabic(words) && overhang(font),
        { color: theme.colors[color], textAlign: SIDES[align] ?? align, writingDirection },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    >
      {mark ? [mark, ...Children.toArray(content)] : content}
    </NativeText>
  );
}

/** A quiet line beside a title, which takes no room when there is nothing to say. */
export function Hint(props) {
  return props.children ? <Text variant="small" color="quiet" {...props} /> : null;
}
