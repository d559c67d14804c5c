import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Text } from './Text.js';

/** A count of new things. It draws nothing for none. */
export function Badge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tag" color="onAccent" maxFontSizeMultiplier={1.1} ltr={count > 99}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
