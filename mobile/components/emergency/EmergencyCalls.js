import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../context/ThemeContext.js';
import { useOpenOrCopy } from '../../hooks/useOpenOrCopy.js';
import { Column, Icon, Row, Text, Touchable } from '../ui/index.js';

const NUMBERS = { ambulance: '123', police: '122' };

/** Each opens the phone's dialler, which needs no data. */
export function EmergencyCalls({ title }) {
  const { t } = useTranslation('emergency');
  const styles = useStyles();
  const open = useOpenOrCopy();
  return (
    <Column gap="sm">
      <Text variant="label">{title}</Text>
      <Row align="stretch">
        {Object.entries(NUMBERS).map(([service, number]) => (
          <Touchable
            key={service}
            style={styles.tile}
            onPress={() => open({ url: `tel:${number}`, app: 'phone', text: number })}
          >
            <Text variant="label" align="center">
              {t(service)}
            </Text>
            <Row gap="sm">
              <Icon name="call" color="danger" />
              <Text variant="title" color="danger">
                {number}
              </Text>
            </Row>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.danger,
    backgroundColor: colors.dangerWash,
  },
}));
