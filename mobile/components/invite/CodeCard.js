import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../context/ThemeContext.js';
import { Button, Card, Column, Row, Text } from '../ui/index.js';

export function CodeCard({ code, onCopy }) {
  const { t } = useTranslation('invite');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between" style={styles.ticket}>
        <Column gap="xxs">
          <Text variant="label" color="onHeroQuiet">
            {t('yourCode')}
          </Text>
          <Text ltr variant="headline" color="onHero" style={styles.code}>
            {code}
          </Text>
        </Column>
        <Button compact variant="quiet" label={t('copy')} onPress={onCopy} />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { padding: space.sm, backgroundColor: colors.hero },
  ticket: {
    padding: space.gap,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  code: { letterSpacing: 2 },
}));
