import { makeStyles } from '../../context/ThemeContext.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

/** Names the cards or rows under it. */
export function SectionTitle({ title, trailing, style }) {
  const styles = useStyles();
  return (
    <Row style={[styles.line, style]}>
      <Text role="heading" aria-level={2} variant="label" color="quiet" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { paddingHorizontal: space.xs, paddingTop: space.xs },
  title: { flex: 1 },
}));
