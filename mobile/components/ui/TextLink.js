import { makeStyles } from '../../context/ThemeContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A lesser action: words alone, with a full-size target around them. */
export function TextLink({ label, icon, color = 'accentText', disabled, style, ...props }) {
  const styles = useStyles();
  const ink = disabled ? 'quiet' : color;
  return (
    <Touchable aria-label={label} disabled={disabled} style={[styles.link, style]} {...props}>
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  link: {
    minHeight: size.target,
    minWidth: size.target,
    paddingHorizontal: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
}));
