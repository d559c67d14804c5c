import { useWindowDimensions } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Icon, IconButton, Text, Touchable } from '../ui/index.js';

/** An icon over its name, in a page's header, that leads to another screen. A narrow page has only the icon. */
export function Shortcut({ icon, label, onPress }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < 350) return <IconButton icon={icon} label={label} onPress={onPress} />;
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
