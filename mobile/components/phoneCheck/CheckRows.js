import { useTranslation } from 'react-i18next';
import { Button, Card, CardHeading, Icon, MenuRow, Text } from '../ui/index.js';

const ICONS = {
  notifications: 'notifications',
  offerChannel: 'volume-high',
  location: 'locate',
  gps: 'navigate',
  battery: 'battery-half',
  powerManager: 'flash',
  connection: 'cellular',
};

export function FailedCheck({ check: { name, isMending, mend } }) {
  const { t } = useTranslation('phoneCheck');
  return (
    <Card>
      <CardHeading icon={ICONS[name]} tone="warning" title={t(`${name}.problem`)} />
      <Text variant="small">{t(`${name}.advice`)}</Text>
      <Button compact label={t(`${name}.action`)} busy={isMending} onPress={mend} />
    </Card>
  );
}

export function PassedCheck({ check: { name, mend } }) {
  const { t } = useTranslation('phoneCheck');
  const tick = <Icon name="checkmark-circle" color="success" />;
  // The app cannot tell whether the power manager was set right, so the captain can always go back to it.
  const onPress = name === 'powerManager' ? mend : undefined;
  return (
    <MenuRow
      icon={ICONS[name]}
      tone="success"
      label={t(`${name}.fine`)}
      trailing={onPress ? undefined : tick}
      onPress={onPress}
    />
  );
}
