import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Dot, Icon } from '../ui/index.js';

const PIN_SIZE = 40;

/** `id` is 'store', 'customer' or 'captain'. */
export function MapPin({ id, label }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={[styles.pin, styles[id]]}>
      {id === 'store' && <Icon name="storefront" size={17} color="onSecond" />}
      {id === 'customer' && <Icon name="home" size={17} color="onAccent" />}
      {id === 'captain' && <Dot pulse color="info" size={14} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    boxShadow: shadow.raised,
  },
  store: { backgroundColor: colors.second },
  customer: { backgroundColor: colors.accent },
  captain: { width: 20, height: 20 },
}));
