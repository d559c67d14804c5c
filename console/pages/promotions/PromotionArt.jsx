import { Box, Group, Text } from '@mantine/core';
import { promotionArt } from '@sekka/core/design/promotionArt.js';

export function PromotionArt({ art, size }) {
  const { ground, svg } = promotionArt[art];
  const src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return <Box component="img" alt="" src={src} w={size} h={size} bg={ground} bdrs="md" display="block" />;
}

/** The card as Home shows it. */
export const PromotionPreview = ({ art, title, dir }) => (
  <Group aria-hidden dir={dir} h={130} px="lg" wrap="nowrap" bg={promotionArt[art].ground} bdrs="xl">
    <Text flex={1} fz="h2" fw={800} lh={1.35} c="var(--on-accent)" lineClamp={3}>
      {title}
    </Text>
    <PromotionArt art={art} size={104} />
  </Group>
);
