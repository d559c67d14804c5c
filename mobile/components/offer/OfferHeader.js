import { SECOND } from '@sekka/core/rules/time.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { useCountdown } from '../../hooks/useCountdown.js';
import { haptics } from '../../utils/haptics.js';
import { CountdownRing } from '../delivery/CountdownRing.js';
import { Column, Dot, Money, Row, Text } from '../ui/index.js';

const LAST_SECONDS = 5;

function OfferCountdown({ offer: { sentAt, expiresAt } }) {
  const { t } = useTranslation('offer');
  const total = Math.round((Date.parse(expiresAt) - Date.parse(sentAt)) / SECOND);
  const seconds = Math.min(total, useCountdown(expiresAt));

  useEffect(() => haptics.warning(), []);
  useEffect(() => {
    if (seconds <= LAST_SECONDS) haptics.tick();
  }, [seconds]);

  return (
    <CountdownRing size={88} seconds={seconds} total={total} label={t('secondsLeft', { count: seconds })}>
      <Text tabular variant="title" color={seconds <= LAST_SECONDS ? 'accent' : 'onHero'}>
        {seconds}
      </Text>
    </CountdownRing>
  );
}

/** What the captain keeps, beside the time left to take it. */
export function OfferHeader({ offer }) {
  const { t } = useTranslation('offer');
  const { money } = useFormat();
  const { space } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { earningEgp, commissionEgp, netEarningEgp } = offer.order;

  return (
    <Column gap="xs" style={[styles.header, { paddingTop: top + space.xl }]}>
      <Row>
        <Column grow gap="xxs">
          <Row gap="sm">
            <Dot pulse />
            <Text role="heading" variant="strong" color="onHero">
              {t('title')}
            </Text>
          </Row>
          <Money egp={netEarningEgp} variant="display" color="onHero" style={netEarningEgp < 1000 && styles.earning} />
          <Text variant="label" color="onHero">
            {t('youKeep')}
          </Text>
        </Column>
        <OfferCountdown offer={offer} />
      </Row>
      {commissionEgp > 0 && (
        <Text variant="caption" color="onHeroQuiet">
          {t('afterCommission', { earning: money(earningEgp), commission: money(commissionEgp) })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  header: {
    padding: space.xl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.hero,
  },
  earning: { fontSize: 44, lineHeight: 56 },
}));
