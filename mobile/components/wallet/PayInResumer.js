import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { PAY_IN_DRAFT } from '../../hooks/wallet/usePayIn.js';

/** Goes back to the pay-in form if its camera was open when the system killed the app. It draws nothing. */
export function PayInResumer() {
  const { photos } = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    if (photos.store.getState().interrupted === PAY_IN_DRAFT) navigation.navigate('PayIn');
  }, [navigation, photos]);
  return null;
}
