import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';
import { TextLink } from './TextLink.js';
import { tones } from './tones.js';

/** A notice in the page. `action` is `{ label, onPress }`: a button under a titled notice, a link beside a plain one. */
export function Banner({ tone = 'info', icon, title, text, action, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { color, wash, icon: toneIcon } = tones[tone];
  const paint = { backgroundColor: colors[wash], borderColor: `${colors[color]}29` };
  const link = !title && action;
  return (
    <Column role={tone === 'danger' ? 'alert' : 'status'} style={[styles.banner, paint, style]}>
      <Row align={title ? 'flex-start' : 'center'}>
        <Icon name={icon ?? toneIcon} color={color} />
        <Column grow gap="xxs">
          {Boolean(title) && (
            <Text variant="strong" color={color}>
              {title}
            </Text>
          )}
          {Boolean(text) && <Text variant="small">{text}</Text>}
        </Column>
        {link && <TextLink color={color} style={styles.link} {...action} />}
      </Row>
      {action && !link && <Button compact variant="second" {...action} />}
    </Column>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  banner: { padding: space.gap, borderRadius: radius.button, borderWidth: 1 },
  link: { maxWidth: '36%', marginVertical: -space.md },
}));
