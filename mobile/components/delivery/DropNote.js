import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Column, Row, Text } from '../ui/index.js';

export function DropNote({ note }) {
  const { t } = useTranslation('delivery');
  const styles = useStyles();
  return (
    <Row align="stretch" style={styles.note}>
      <View style={styles.bar} />
      <Column grow gap="xxs">
        <Text variant="tag" color="accentText">
          {t('dropNote')}
        </Text>
        <Text variant="small">{note}</Text>
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  note: { padding: space.md, borderRadius: radius.panel, backgroundColor: colors.accentWash },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.accent },
}));
