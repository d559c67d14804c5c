import { useId, useState } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { Icon } from './Icon.js';
import { Input } from './Input.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

export function FieldError({ children, ...props }) {
  const styles = useStyles();
  if (!children) return null;
  return (
    <Row role="alert" aria-live="polite" gap="xs" align="flex-start" {...props}>
      <Icon name="alert-circle" size={18} color="danger" style={styles.errorIcon} />
      <Text variant="small" color="danger" style={styles.errorText}>
        {children}
      </Text>
    </Row>
  );
}

/** A labelled `TextInput`, which takes the other props and the ref. `ltr` is for phones, codes, amounts and IBANs. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  icon,
  prefix,
  trailing,
  ltr,
  style,
  onFocus,
  onBlur,
  ...input
}) {
  const { font, isRtl } = useTheme();
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  // With a line height, iOS sets a single line of input off centre.
  const { fontFamily, fontSize, lineHeight } = font(ltr && input.value ? 'bodyBold' : 'body', input.value);

  const trackFocus = (isFocused, listener) => (event) => {
    setFocused(isFocused);
    listener?.(event);
  };

  return (
    <Column gap="sm" style={style}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, ltr && isRtl && styles.unmirrored, focused && styles.focused, error && styles.wrong]}>
        {icon && <Icon name={icon} size={20} color="quiet" />}
        {Boolean(prefix) && (
          <Text variant="bodyBold" color="quiet" ltr={ltr}>
            {prefix}
          </Text>
        )}
        <Input
          ltr={ltr}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          onFocus={trackFocus(true, onFocus)}
          onBlur={trackFocus(false, onBlur)}
          style={[styles.input, { fontFamily, fontSize }, input.multiline && [styles.multiline, { lineHeight }]]}
          {...input}
        />
        {trailing}
      </View>
      <FieldError id={noteId}>{error}</FieldError>
      {Boolean(hint) && !error && (
        <Text id={noteId} variant="small" color="quiet">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gap,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  unmirrored: { flexDirection: 'row-reverse' },
  focused: { borderColor: colors.accentIcon, boxShadow: `0 0 0 1px ${colors.accentIcon}` },
  wrong: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: { flex: 1, minWidth: 0, minHeight: size.field - 2, padding: 0 },
  multiline: { minHeight: size.field * 2, paddingVertical: space.md, textAlignVertical: 'top' },
  errorIcon: { marginTop: 1 },
  errorText: { flexShrink: 1 },
}));
