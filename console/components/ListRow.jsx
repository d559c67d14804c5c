import { Box, Stack, Text, ThemeIcon, UnstyledButton } from '@mantine/core';
import classes from './parts.module.css';

/** A row that can be pressed: an icon tile, a title over its meta, and the children at the end. */
export const ListRow = ({ icon: Icon, tone, title, meta, children, ...props }) => (
  <UnstyledButton className={classes.listRow} {...props}>
    <ThemeIcon variant="light" color={tone} size={44} radius="lg">
      <Icon size={20} />
    </ThemeIcon>
    <Box flex={1} miw={0}>
      <Text size="sm" fw={700} lineClamp={1}>
        {title}
      </Text>
      <Text size="xs" c="dimmed">
        {meta}
      </Text>
    </Box>
    <Stack gap={4} align="flex-end">
      {children}
    </Stack>
  </UnstyledButton>
);
