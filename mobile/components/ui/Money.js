import { type } from '@sekka/core/design/tokens.js';
import { useFormat } from '../../context/FormatContext.js';
import { Text } from './Text.js';

/** Pounds as a large figure with a small currency. When `signed`, money coming in has a plus and is green. */
export function Money({ egp, variant = 'heading', signed, color, ...props }) {
  const format = useFormat();
  return (
    <Text variant={variant} color={color ?? (signed && egp > 0 ? 'success' : 'text')} {...props}>
      {format.amount(egp, { signed })}
      <Text dir={undefined} variant={type[variant].size > type.heading.size ? 'label' : 'tag'} color={color ?? 'quiet'}>
        {` ${format.currency}`}
      </Text>
    </Text>
  );
}
