import { Column, Icon, Row, Text } from '../ui/index.js';

/** A line on a shift's card, after a small icon. */
export function ShiftNote({ icon, color = 'quiet', children }) {
  return (
    <Row gap="sm">
      <Icon name={icon} size={16} color={color} />
      <Column grow>
        <Text variant={color === 'quiet' ? 'caption' : 'tag'} color={color}>
          {children}
        </Text>
      </Column>
    </Row>
  );
}
