import { Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import clsx from 'clsx';
import classes from './parts.module.css';

/** A card on the page. It spaces its children. */
export const Panel = ({ title, hint, actions, className, children, ...props }) => (
  <Stack component="section" aria-label={title} className={clsx(classes.panel, className)} {...props}>
    {(title || actions) && (
      <Group justify="space-between" gap="xs">
        <Stack gap={0} flex="1 1 120px">
          {title && (
            <Title order={2} size="h3">
              {title}
            </Title>
          )}
          {hint && (
            <Text c="dimmed" size="sm">
              {hint}
            </Text>
          )}
        </Stack>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
    )}
    {children}
  </Stack>
);

export const StatTile = ({ icon: Icon, tone = 'accent', label, children }) => (
  <Group role="group" aria-label={label} className={classes.panel} p="md" gap="sm" wrap="nowrap">
    <ThemeIcon variant="light" color={tone} size={48} radius="lg">
      <Icon size={22} />
    </ThemeIcon>
    <div>
      <Text c="dimmed" size="xs" fw={600}>
        {label}
      </Text>
      <Text component="div" fz="h2" fw={800} lh={1.3}>
        {children}
      </Text>
    </div>
  </Group>
);
