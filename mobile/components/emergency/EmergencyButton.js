import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../context/ThemeContext.js';
import { Icon, Touchable } from '../ui/index.js';
import { EmergencySheet } from './EmergencySheet.js';

/** Opens the emergency sheet, and by itself calls and alerts nobody. */
export function EmergencyButton({ orderId, style }) {
  const { t } = useTranslation('emergency');
  const navigation = useNavigation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable aria-label={t('title')} style={[styles.button, style]} onPress={() => setIsOpen(true)}>
        <Icon name="warning" color="danger" />
      </Touchable>
      {isOpen && (
        <EmergencySheet orderId={orderId} onChat={() => navigation.navigate('Chat')} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, lift, radius, size }) => ({
  button: {
    ...lift,
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
