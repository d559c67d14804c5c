import { useTranslation } from 'react-i18next';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { Badge } from './Badge.js';
import { buttonColors } from './Button.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A round button. `label` is what a screen reader says, and `count` puts a badge on it. */
export function IconButton({ icon, label, variant = 'soft', size = 48, count, disabled, style, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  // A disabled soft button fades, because the usual disabled grey would look stronger than its enabled colour.
  const fades = disabled && variant === 'soft';
  const { fill, ink } = buttonColors(variant, disabled && !fades);
  return (
    <Touchable
      aria-label={count ? t('labelWithCount', { label, number: count }) : label}
      disabled={disabled}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[fill] },
        fades && styles.faded,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={ink} />
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  faded: { opacity: 0.35 },
  badge: { position: 'absolute', top: -3, end: -3 },
}));
