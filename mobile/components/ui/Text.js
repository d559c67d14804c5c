import { directionOf, isolate } from '@sekka/core/format/direction.js';
import { Children } from 'react';
import { Text as NativeText, Platform } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';

export const MAX_TEXT_SCALE = 1.5;

// A phone swaps left and right in a mirrored layout, and knows no start or end. A browser is the other way round.
const SIDES = Platform.select({ web: {}, default: { start: 'left', end: 'right' } });

/** `variant` is a step of the type scale and `color` a colour's name. `ltr` is for phones, codes and IBANs. */
export function Text({ variant = 'body', color = 'text', align = 'start', ltr, tabular, style, children, ...props }) {
  const theme = useTheme();
  const words = Children.toArray(children)
    .filter((child) => typeof child !== 'object')
    .join('');
  const writingDirection = directionOf(words, theme.direction);
  return (
    <NativeText
      dir={theme.direction}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        theme.font(variant, words),
        { color: theme.colors[color], textAlign: SIDES[align] ?? align, writingDirection },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    >
      {ltr && theme.isRtl ? isolate(words) : children}
    </NativeText>
  );
}

/** A quiet line beside a title, which takes no room when there is nothing to say. */
export function Hint(props) {
  return props.children ? <Text variant="small" color="quiet" {...props} /> : null;
}
