import { palettes } from '@sekka/core/design/tokens.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { Card, Column, Dot, Row, Text } from '../ui/index.js';

/**
 * Home's main card. It turns near-black while the captain is online, which can be told from across the street.
 * `figure` stands beside the words, and `remedy` is the button that mends what they describe.
 */
export function WorkCardFrame({ isLive, status, figure, title, text, remedy, actions }) {
  const styles = useStyles();
  const [ink, quietInk] = isLive ? ['onHero', 'onHeroQuiet'] : ['text', 'quiet'];
  return (
    <Card style={[styles.card, isLive && styles.live]}>
      <Row>
        <Column grow gap="xxs" aria-live="polite">
          {status && (
            <Row gap="sm">
              <Dot color={isLive ? 'accent' : 'outline'} pulse={isLive} />
              <Text variant="tag" color={quietInk}>
                {status}
              </Text>
            </Row>
          )}
          <Text role="heading" variant={remedy ? 'strong' : 'heading'} color={ink}>
            {title}
          </Text>
          <Text variant="small" color={quietInk}>
            {text}
          </Text>
        </Column>
        {figure}
      </Row>
      {remedy}
      {actions && (
        <Row gap="sm" align="stretch">
          {actions}
        </Row>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { gap: space.md },
  live: { borderColor: colors.accent, backgroundColor: palettes.dark.card },
}));
