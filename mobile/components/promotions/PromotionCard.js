import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { Column, Icon, Row, Text, Touchable } from '../ui/index.js';
import { groundOf, PromotionArt } from './PromotionArt.js';

export const CARD_HEIGHT = 150;

export function PromotionCard({ promotion, isNarrow, ...props }) {
  const { t } = useTranslation('promotions');
  const format = useFormat();
  const styles = useStyles();
  return (
    <Touchable style={[styles.card, groundOf(promotion.art)]} {...props}>
      <Column grow gap="sm">
        <Text variant={isNarrow ? 'strong' : 'heading'} color="onAccent" numberOfLines={3} maxFontSizeMultiplier={1.1}>
          {format.localized(promotion, 'title')}
        </Text>
        <Row gap="xs">
          <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.1}>
            {t('details')}
          </Text>
          <Icon name="arrow-forward" size={16} color="onAccent" />
        </Row>
      </Column>
      <PromotionArt art={promotion.art} size={isNarrow ? 96 : 118} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  card: {
    height: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingStart: space.xl,
    paddingEnd: space.md,
    borderRadius: radius.card,
  },
}));
