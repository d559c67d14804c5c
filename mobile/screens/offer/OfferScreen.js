import { storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ItemsCard } from '../../components/delivery/ItemsCard.js';
import { NewsBanner } from '../../components/delivery/OrderNews.js';
import { OrderRoute } from '../../components/delivery/OrderRoute.js';
import { TapGuard } from '../../components/delivery/TapGuard.js';
import { CashTiles } from '../../components/offer/CashTiles.js';
import { OfferHeader } from '../../components/offer/OfferHeader.js';
import { GuaranteeWarning, useGuaranteeWarning } from '../../components/shifts/GuaranteeWarning.js';
import { Dialog } from '../../components/ui/Dialog.js';
import { Banner, Button, Card, IconButton, ModalLayer, Row, Screen } from '../../components/ui/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { useKmTo } from '../../hooks/delivery/usePosition.js';
import { useIsDense } from '../../hooks/delivery/useIsDense.js';
import { ignore } from '../../utils/ignore.js';

/**
 * The pay and the cash are pinned, so an order cannot be accepted with either out of sight. `notice` is an earlier order
 * with news. Android's back button does nothing here, so that habit cannot throw an order away.
 */
export function OfferScreen({ offer, notice }) {
  const { t } = useTranslation('offer');
  const { size } = useTheme();
  const styles = useStyles();
  const { offers } = useServices();
  const { isAccepting, error } = useStore(offers.store);
  const isDense = useIsDense();
  const { order } = offer;
  const kmToStore = useKmTo(storeOf(order));
  const guarantee = useGuaranteeWarning();
  const [isAsking, setIsAsking] = useState(false);

  const footer = (
    <>
      {error && <Banner tone="danger" text={error.offline ? t('noSignal') : error.message} />}
      <CashTiles order={order} dense={isDense} />
      <TapGuard>
        <Row>
          <IconButton
            icon="close"
            variant="quiet"
            size={size.button}
            label={t('decline')}
            disabled={isAccepting}
            onPress={guarantee.text ? () => setIsAsking(true) : offers.decline}
          />
          <Button grow pill icon="checkmark-sharp" label={t('accept')} busy={isAccepting} onPress={offers.accept} />
        </Row>
      </TapGuard>
    </>
  );

  return (
    <ModalLayer label={t('title')} onDismiss={ignore}>
      <StatusBar style="light" />
      <Screen
        header={<OfferHeader offer={offer} dense={isDense} />}
        footer={footer}
        contentStyle={isDense && styles.densePage}
      >
        <GuaranteeWarning />
        {notice && <NewsBanner order={notice} />}
        <Card style={isDense && styles.denseCard}>
          <OrderRoute order={order} kmToStore={kmToStore} dense={isDense} />
        </Card>
        <ItemsCard order={order} />
      </Screen>
      {isAsking && (
        <Dialog
          cancellable
          {...guarantee.question}
          onAnswer={(passes) => (passes ? offers.decline() : setIsAsking(false))}
        />
      )}
    </ModalLayer>
  );
}

const useStyles = makeStyles(({ space }) => ({
  densePage: { gap: space.sm, paddingTop: space.sm },
  denseCard: { padding: space.md },
}));
