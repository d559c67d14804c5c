import { storeOf } from '@sekka/core/rules/orderSteps.js';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ItemsCard } from '../../components/delivery/ItemsCard.js';
import { OrderRoute } from '../../components/delivery/OrderRoute.js';
import { TapGuard } from '../../components/delivery/TapGuard.js';
import { OfferHeader } from '../../components/offer/OfferHeader.js';
import { Banner, Button, Card, IconButton, ModalLayer, Row, Screen, StatTile } from '../../components/ui/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useKmTo } from '../../hooks/delivery/usePosition.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { ignore } from '../../utils/ignore.js';

/** Android's back button does nothing here, so that habit cannot throw an order away. */
export function OfferScreen({ offer }) {
  const { t } = useTranslation('offer');
  const { size } = useTheme();
  const { offers } = useServices();
  const { isAccepting, error } = useStore(offers.store);
  const isShort = useIsShortScreen();
  const { order } = offer;
  const kmToStore = useKmTo(storeOf(order));

  const footer = (
    <>
      {error && <Banner tone="danger" text={error.offline ? t('noSignal') : error.message} />}
      <TapGuard>
        <Row>
          <IconButton
            icon="close"
            variant="quiet"
            size={size.button}
            label={t('decline')}
            disabled={isAccepting}
            onPress={offers.decline}
          />
          <Button grow pill icon="checkmark-sharp" label={t('accept')} busy={isAccepting} onPress={offers.accept} />
        </Row>
      </TapGuard>
    </>
  );

  return (
    <ModalLayer label={t('title')} onDismiss={ignore}>
      <StatusBar style="light" />
      <Screen header={<OfferHeader offer={offer} />} footer={footer}>
        <Card>
          <OrderRoute order={order} kmToStore={kmToStore} />
        </Card>
        <Row gap="gap">
          <StatTile icon={!isShort && 'storefront'} tone="warning" label={t('payStore')} egp={order.cashToStoreEgp} />
          <StatTile icon={!isShort && 'cash'} tone="success" label={t('collect')} egp={order.cashToCollectEgp} />
        </Row>
        <ItemsCard order={order} />
      </Screen>
    </ModalLayer>
  );
}
