import { type } from '@sekka/core/design/tokens.js';
import { useFormat } from '../../context/FormatContext.js';
import { Text } from './Text.js';

// Android gives a whole line the height of a text nested in it, which would cut the top off a large figure.
const onTheFiguresLine = { lineHeight: undefined };

/** Half of a small phone holds four digits in large type, and 12,345.50 only in smaller type. */
export function figureVariant(egp, dense) {
  const { length } = egp.toFixed(Number.isInteger(egp) ? 0 : 2);
  if (length > 6) return 'strong';
  return dense || length > 4 ? 'heading' : 'headline';
}

/** Pounds as a large figure with a small currency. When `signed`, money coming in has a plus and is green. */
export function Money({ egp, variant = 'heading', signed, color, ...props }) {
  const format = useFormat();
  return (
    <Text variant={variant} color={color ?? (signed && egp > 0 ? 'success' : 'text')} {...props}>
      {format.amount(egp, { signed })}
      <Text
        dir={undefined}
        variant={type[variant].size > type.heading.size ? 'label' : 'tag'}
        color={color ?? 'quiet'}
        style={onTheFiguresLine}
      >
        {` ${format.currency}`}
      </Text>
    </Text>
  );
}
