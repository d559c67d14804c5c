import { useTranslation } from 'react-i18next';
import { IoHome, IoStorefront } from 'react-icons/io5';
import { Line, Pin } from '../../components/map/Layers.jsx';

/** The store and the customer on a map. Either may be missing. */
export function RoutePins({ store, drop }) {
  const { t } = useTranslation('orders');
  return (
    <>
      {store && drop && <Line through={[store, drop]} dashed />}
      {store && <Pin at={store} icon={IoStorefront} color="second" name={t('store')} named square />}
      {drop && <Pin at={drop} icon={IoHome} color="accent" name={t('customer')} named square />}
    </>
  );
}
