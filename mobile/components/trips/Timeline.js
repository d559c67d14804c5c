import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { Dot, Row, Text } from '../ui/index.js';

export function Timeline({ steps }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ status, at }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} role="listitem">
            <View style={styles.rail}>
              <View style={[styles.line, index > 0 && styles.drawn]} />
              <Dot size={10} color={isLast ? 'accent' : 'text'} />
              <View style={[styles.line, !isLast && styles.drawn]} />
            </View>
            <Text variant={isLast ? 'label' : 'small'} style={styles.step}>
              {t(`step.${status}`)}
            </Text>
            <Text tabular variant="small" color="quiet">
              {format.time(at)}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  rail: { alignSelf: 'stretch', alignItems: 'center', width: 22 },
  line: { flex: 1, width: 2 },
  drawn: { backgroundColor: colors.track },
  step: { flex: 1, paddingVertical: space.sm },
}));
