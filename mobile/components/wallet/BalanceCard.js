import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useDebt } from '../../hooks/wallet/useWallet.js';
import { Button, Card, Column, DashedRule, Icon, Money, ProgressBar, Row, Text, Touchable } from '../ui/index.js';

/** A line of the dark card that leads somewhere. */
function CardLink({ label, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.link} {...props}>
      <Row grow wrap gap="xxs" justify="space-between">
        <Text variant="label" color="onHero">
          {label}
        </Text>
        {children}
      </Row>
      <Icon name="chevron-forward" size={18} color="onHeroQuiet" />
    </Touchable>
  );
}

/** The one main button is whatever can be done now: pay a debt in, or ask for a transfer. `quote` may be unknown. */
export function BalanceCard({ wallet, quote, today, onTransfer, onMethod, onPayIn }) {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const styles = useStyles();
  const debt = useDebt();
  const transfer = { label: t('transfers:nextDay.request'), onPress: onTransfer };
  const canTransfer = quote?.refusal === null;

  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Row wrap gap="xxs" justify="space-between">
          <Text variant="strong" color={debt ? 'accent' : 'onHeroQuiet'}>
            {t(debt ? 'youOwe' : 'balance')}
          </Text>
          <Money variant="display" color="onHero" egp={Math.abs(wallet.balanceEgp)} />
        </Row>
        {debt && <ProgressBar label={t('limit.label')} value={debt.share} />}
        <Text variant="small" color="onHeroQuiet">
          {debt ? debt.text : t('nextPayout', { day: format.day(wallet.nextPayoutAt, today) })}
        </Text>
      </Column>
      {debt && <Button compact label={t('payIn.open')} onPress={onPayIn} />}
      {canTransfer && <Button compact {...transfer} />}
      <View>
        <DashedRule />
        {!canTransfer && <CardLink aria-label={transfer.label} {...transfer} />}
        <CardLink label={t('transfers:method.title')} onPress={onMethod}>
          {quote?.destination === null && (
            <Text variant="label" color="accent">
              {t('addMethod')}
            </Text>
          )}
          {quote?.destination && (
            <Text ltr variant="small" color="onHeroQuiet">
              {quote.destination.masked}
            </Text>
          )}
        </CardLink>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { gap: space.md, paddingTop: space.md, paddingBottom: space.xxs, backgroundColor: colors.hero },
  link: { minHeight: 44, paddingVertical: space.sm, flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
