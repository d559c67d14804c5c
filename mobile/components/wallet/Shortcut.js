import { makeStyles } from '../../context/ThemeContext.js';
import { Card, Icon, Text } from '../ui/index.js';

/** Half a row that leads to another screen. */
export function Shortcut({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Card style={styles.card} onPress={onPress}>
      <Icon name={icon} size={20} color="accentIcon" />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  card: {
    flex: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
}));
