import { Avatar, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { UserText } from '../../components/index.js';
import { useAreas, useFormat } from '../../hooks/index.js';

/** Who a captain is, as the first columns of a table. */
export function useCaptainColumns() {
  const { t } = useTranslation('captains');
  const format = useFormat();
  const { areaName } = useAreas();

  const identity = ({ name, phone, erasedAt }) => (
    <Group gap="sm" wrap="nowrap">
      <Avatar color="accent" aria-hidden>
        {name && [...name][0]}
      </Avatar>
      <div>
        <Text size="sm" fw={700}>
          <UserText>{name ?? t(erasedAt ? 'erased' : 'unnamed')}</UserText>
        </Text>
        <Text size="xs" c="dimmed">
          {phone && format.phone(phone)}
        </Text>
      </div>
    </Group>
  );

  return [
    { accessor: 'name', title: t('captain'), render: identity },
    {
      accessor: 'vehicleType',
      title: t('rides'),
      render: ({ vehicleType }) => vehicleType && t(`vehicle.${vehicleType}`),
    },
    { accessor: 'areaId', title: t('area'), render: ({ areaId }) => areaName(areaId) },
  ];
}
