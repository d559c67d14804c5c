import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { Button, Card, Column, DashedRule, Icon, Money, Row, Text, Touchable } from '../ui/index.js';

/** `destination` is null where there is no payout method, and undefined while that is not known. */
export function BalanceCard({ wallet, destination, today, onTransfer, onMethod }) {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const styles = useStyles();
  const owes = wallet.balanceEgp < 0;

  return (
    <Card style={styles.card}>
      <Column gap="xxs">
        <Text variant="label" color={owes ? 'accent' : 'onHeroQuiet'}>
          {t(owes ? 'youOwe' : 'balance')}
        </Text>
        <Money variant="display" color="onHero" egp={Math.abs(wallet.balanceEgp)} />
        <Row gap="sm">
          <Icon name={owes ? 'swap-vertical' : 'calendar-outline'} size={16} color="onHeroQuiet" />
          <Text variant="small" color="onHeroQuiet" style={styles.words}>
            {t(owes ? 'netted' : 'nextPayout', { day: format.day(wallet.nextPayoutAt, today) })}
          </Text>
        </Row>
      </Column>
      <Button compact variant={owes ? 'quiet' : 'accent'} label={t('transfers:nextDay.request')} onPress={onTransfer} />
      <DashedRule />
      <Touchable style={styles.method} onPress={onMethod}>
        <Row grow wrap gap="xxs" justify="space-between">
          <Text variant="label" color="onHero">
            {t('transfers:method.title')}
          </Text>
          {destination === null && (
            <Text variant="label" color="accent">
              {t('addMethod')}
            </Text>
          )}
          {destination && (
            <Text ltr variant="small" color="onHeroQuiet">
              {destination.masked}
            </Text>
          )}
        </Row>
        <Icon name="chevron-forward" size={18} color="onHeroQuiet" />
      </Touchable>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  card: { padding: space.xl, backgroundColor: colors.hero },
  words: { flex: 1 },
  method: {
    minHeight: size.target,
    marginVertical: -10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
}));
