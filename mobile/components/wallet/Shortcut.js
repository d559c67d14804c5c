import { makeStyles } from '../../context/ThemeContext.js';
import { Icon, Text, Touchable } from '../ui/index.js';

/** An icon over its name, in a page's header, that leads to another screen. */
export function Shortcut({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.tile} onPress={onPress}>
      <Icon name={icon} size={18} color="accentIcon" />
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  tile: {
    minWidth: 64,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingTop: space.xxs,
    borderRadius: radius.panel,
    backgroundColor: colors.fill,
  },
}));
