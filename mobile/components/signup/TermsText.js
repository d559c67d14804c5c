import { blocksOf } from '@sekka/core/format/prose.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { Column, Text } from '../ui/index.js';

export function TermsText({ text }) {
  const styles = useStyles();
  const asHeading = { role: 'heading', 'aria-level': 2, variant: 'strong', style: styles.heading };
  return (
    <Column gap="sm">
      {blocksOf(text).map((block, place) => (
        <Text key={place} variant="small" {...(block.heading && asHeading)}>
          {block.text}
        </Text>
      ))}
    </Column>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { marginTop: space.md },
}));
