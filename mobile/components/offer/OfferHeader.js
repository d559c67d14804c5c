import { SECOND } from '@sekka/core/rules/time.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { useTripMinutes } from '../../hooks/delivery/useOrderTimes.js';
import { useCountdown } from '../../hooks/useCountdown.js';
import { haptics } from '../../utils/haptics.js';
import { CountdownRing } from '../delivery/CountdownRing.js';
import { Column, Dot, Icon, Money, Row, Text } from '../ui/index.js';

const LAST_SECONDS = 5;

function OfferCountdown({ offer: { sentAt, expiresAt }, size }) {
  const { t } = useTranslation('offer');
  const total = Math.round((Date.parse(expiresAt) - Date.parse(sentAt)) / SECOND);
  const seconds = Math.min(total, useCountdown(expiresAt));

  useEffect(() => haptics.warning(), []);
  useEffect(() => {
    if (seconds <= LAST_SECONDS) haptics.tick();
  }, [seconds]);

  return (
    <CountdownRing size={size} seconds={seconds} total={total} label={t('secondsLeft', { count: seconds })}>
      <Text tabular variant={seconds < 100 ? 'title' : 'heading'} color={seconds <= LAST_SECONDS ? 'accent' : 'onHero'}>
        {seconds}
      </Text>
    </CountdownRing>
  );
}

function Fact({ icon, children }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color="accent" />
      <Text variant="tag" color="onHero">
        {children}
      </Text>
    </Row>
  );
}

/** How long the whole trip should take, and what there is to carry. */
function Effort({ order }) {
  const { t } = useTranslation('offer');
  const format = useFormat();
  const styles = useStyles();
  const minutes = useTripMinutes(order);
  return (
    <Row wrap justify="space-between" style={styles.effort}>
      {minutes > 0 && <Fact icon="time">{t('tripTakes', { duration: format.duration(minutes) })}</Fact>}
      <Fact icon="cube">{format.kg(order.weightKg)}</Fact>
    </Row>
  );
}

/** What the captain keeps and the work that it takes, beside the time left to answer. `dense` is for a short screen. */
export function OfferHeader({ offer, dense }) {
  const { t } = useTranslation('offer');
  const { money } = useFormat();
  const { space } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { earningEgp, commissionEgp, netEarningEgp } = offer.order;
  const padding = dense ? space.md : space.xl;

  return (
    <Column gap="xs" style={[styles.header, { paddingTop: top + padding, paddingBottom: padding }]}>
      <Row>
        <Column grow gap="xxs">
          <Row gap="sm">
            <Dot pulse />
            <Text role="heading" variant="strong" color="onHero">
              {t('title')}
            </Text>
          </Row>
          <Row wrap align="baseline" style={styles.pay}>
            <Money
              egp={netEarningEgp}
              variant={dense ? 'title' : 'display'}
              color="onHero"
              style={!dense && netEarningEgp < 1000 && styles.earning}
            />
            <Text variant={dense ? 'tag' : 'label'} color="onHero">
              {t('youKeep')}
            </Text>
          </Row>
        </Column>
        <OfferCountdown offer={offer} size={dense ? 72 : 88} />
      </Row>
      {commissionEgp > 0 && (
        <Text variant="caption" color="onHeroQuiet">
          {t('afterCommission', { earning: money(earningEgp), commission: money(commissionEgp) })}
        </Text>
      )}
      <Effort order={offer.order} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  header: {
    paddingHorizontal: space.xl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.hero,
  },
  pay: { rowGap: 0, columnGap: space.sm },
  effort: {
    rowGap: 0,
    columnGap: space.sm,
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: `${colors.onHeroQuiet}40`,
  },
  earning: { fontSize: 44, lineHeight: 56 },
}));
