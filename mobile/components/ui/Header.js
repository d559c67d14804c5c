import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';
import { Hint, Text } from './Text.js';

/** The white head of a page. Its children, such as chips or a progress bar, go under the title. */
export function Header({ title, subtitle, onBack, trailing, children }) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, Boolean(title) && styles.ruled, { paddingTop: top + space.md }]}>
      <Row style={styles.bar}>
        {onBack && <IconButton icon="arrow-back" label={t('back')} onPress={() => onBack()} />}
        <View style={styles.titles}>
          {Boolean(title) && (
            <Text role="heading" variant={onBack ? 'heading' : 'title'}>
              {title}
            </Text>
          )}
          <Hint>{subtitle}</Hint>
        </View>
        {trailing}
      </Row>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  header: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.md, backgroundColor: colors.card },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.track },
  bar: { minHeight: size.target },
  titles: { flex: 1 },
}));
