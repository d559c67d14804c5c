import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { Card, Column, Hint, IconTile, Pill, Row, Text } from '../ui/index.js';

const LOOKS = {
  order: { icon: 'bag-handle', tone: 'accent' },
  wallet: { icon: 'wallet', tone: 'success' },
  shift: { icon: 'calendar', tone: 'info' },
  system: { icon: 'megaphone', tone: 'warning' },
};

export function NotificationCard({ notification: { kind, title, body, read, createdAt }, now, onPress }) {
  const { t } = useTranslation('inbox');
  const format = useFormat();
  const { icon, tone } = LOOKS[kind] ?? LOOKS.system;
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={read ? 'neutral' : tone} />
        <Column grow gap="xs">
          <Text variant={read ? 'bodyBold' : 'strong'}>{title}</Text>
          <Hint color={read ? 'quiet' : 'text'}>{body}</Hint>
          <Row wrap gap="xs" justify="space-between">
            <Hint variant="caption">{format.dateTime(createdAt, now)}</Hint>
            {!read && <Pill tone="accent" label={t('new')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
