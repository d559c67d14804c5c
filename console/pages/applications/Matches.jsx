import { Alert, Group, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoPeople } from 'react-icons/io5';
import { CaptainLink, Phone, StatusBadge, UserText } from '../../components/index.js';

/** The other accounts that share this captain's ID number, plate or payout account. */
export function Matches({ matches }) {
  const { t } = useTranslation('applications');
  if (!matches.length) return null;
  const color = matches.some(({ status }) => status === 'suspended') ? 'danger' : 'warning';
  return (
    <Alert color={color} icon={<IoPeople size={20} />} title={t('matches.title')}>
      <Stack gap="sm">
        {matches.map(({ id, name, phone, status, statusReason, erasedAt, on }) => (
          <Stack key={id} gap={2}>
            <Text size="sm" fw={700}>
              {on.map((shared) => t(`matches.on.${shared}`)).join(' · ')}
            </Text>
            <Group gap="2px 10px">
              <CaptainLink id={id} name={erasedAt ? t('captains:erased') : name} />
              {phone && <Phone number={phone} />}
              <StatusBadge kind="captainStatus" value={status} />
            </Group>
            {statusReason && (
              <Text size="sm">
                <UserText>{statusReason}</UserText>
              </Text>
            )}
          </Stack>
        ))}
      </Stack>
    </Alert>
  );
}
