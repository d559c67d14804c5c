import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** The first letter of a name on an orange disc. */
export function Avatar({ name, size = 44 }) {
  const styles = useStyles();
  const [initial] = name?.trim() ?? '';
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {initial ? (
        <Text variant={size >= 56 ? 'headline' : 'strong'} color="onAccent" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="onAccent" />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
