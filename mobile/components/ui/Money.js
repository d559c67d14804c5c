import { type } from '@sekka/core/design/tokens.js';
import { useFormat } from '../../context/FormatContext.js';
import { Text } from './Text.js';

// Android gives a whole line the height of a text nested in it, which would cut the top off a large figure.
const onTheFiguresLine = { lineHeight: undefined };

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
