import { ActionIcon, Group, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoArrowBack } from 'react-icons/io5';
import { Link, useLocation } from 'react-router';

/** The children are the page's actions. `back` is the path of the list that it belongs to. */
export function PageHeader({ title, subtitle, back, children }) {
  const { t } = useTranslation();
  const { state } = useLocation();
  return (
    <Group justify="space-between">
      <Group wrap="nowrap" flex="1 1 280px">
        {back && (
          <ActionIcon
            component={Link}
            to={state?.back ?? back}
            variant="default"
            size={42}
            radius="xl"
            aria-label={t('back')}
          >
            <IoArrowBack size={20} className="mirrored" />
          </ActionIcon>
        )}
        <div>
          <Title>{title}</Title>
          <Text component="div" c="dimmed" size="sm">
            {subtitle}
          </Text>
        </div>
      </Group>
      <Group gap="xs">{children}</Group>
    </Group>
  );
}
