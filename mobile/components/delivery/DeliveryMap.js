import { destinationOf, dropOf, stageOf, storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { NEARBY_KM, useKmTo, usePosition } from '../../hooks/delivery/usePosition.js';
import { useIsDense } from '../../hooks/delivery/useIsDense.js';
import { Button, IconButton, Row, Text } from '../ui/index.js';
import { MapPin } from './MapPin.js';
import { PinPlan } from './PinPlan.js';

const LIP = 28;
const LOW_HEIGHT = 172;
const ON_THE_ROAD = ['accepted', 'picked_up', 'returning'];

/** Our own plan shows until the tiles have loaded, and again if they fail. */
function Pins({ order, targetId, padding }) {
  const { t } = useTranslation('delivery');
  const { MapView } = useServices().adapters;
  const { dark } = useTheme();
  const styles = useStyles();
  const captain = usePosition();
  const [hasTiles, setHasTiles] = useState(false);

  const places = { ...(captain && { captain }), store: storeOf(order), customer: dropOf(order) };
  const pins = Object.entries(places).map(([id, place]) => ({
    id,
    ...place,
    element: <MapPin id={id} label={t(`map.${id}`)} />,
  }));

  return (
    <>
      {MapView && (
        <View aria-hidden={!hasTiles} style={[StyleSheet.absoluteFill, styles.tiles, !hasTiles && styles.unseen]}>
          <MapView
            pins={pins}
            dark={dark}
            padding={padding}
            onReady={() => setHasTiles(true)}
            onFail={() => setHasTiles(false)}
          />
        </View>
      )}
      {!hasTiles && <PinPlan pins={pins} targetId={targetId} padding={{ ...padding, bottom: padding.bottom + LIP }} />}
    </>
  );
}

/**
 * The top of the delivery screen, with the edge of the panel that overlaps it. `action` sits opposite the way back.
 * A short screen has room for the map only during a ride.
 */
export function DeliveryMap({ order, action, onBack, onNavigate }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const { space } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const destination = destinationOf(order);
  const km = useKmTo(destination);
  const isDense = useIsDense();
  // At a stop, or with a change to read, what there is to do matters more than the way.
  const isRiding = ON_THE_ROAD.includes(stageOf(order)) && !order.changedFrom;
  const isLow = isDense || !isRiding;

  const back = <IconButton icon="arrow-back" label={t('back')} style={styles.floating} onPress={onBack} />;
  const navigate = <Button compact pill variant="second" icon="navigate" label={t('navigate')} onPress={onNavigate} />;

  if (isDense && !isRiding) {
    return (
      <Row justify="space-between" style={[styles.controls, { paddingTop: top + space.sm, paddingBottom: space.xs }]}>
        {back}
        {navigate}
        {action}
      </Row>
    );
  }

  return (
    <View style={[styles.map, { height: top + (isLow ? LOW_HEIGHT : height * 0.29) }]}>
      <Pins
        order={order}
        targetId={destination.place}
        padding={{ top: top + (isLow ? 28 : 44), right: 92, bottom: isLow ? 40 : 52, left: 92 }}
      />
      <Row justify="space-between" style={[styles.controls, { marginTop: top + space.md }]}>
        {back}
        {action}
      </Row>
      <View style={styles.lip} />
      <Row justify={km === null ? 'flex-end' : 'space-between'} style={styles.controls}>
        {km !== null && (
          <View style={[styles.distance, styles.floating]}>
            <Text variant="tag" numberOfLines={1}>
              {km < NEARBY_KM ? t('map.nearby') : t('map.away', { distance: format.km(km) })}
            </Text>
          </View>
        )}
        {navigate}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark, radius, shadow, space }) => ({
  map: { justifyContent: 'space-between', backgroundColor: dark ? colors.fill : colors.track },
  // The map's logo and attribution, at its foot, must stay in view.
  tiles: { bottom: LIP },
  unseen: { opacity: 0 },
  controls: { paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  floating: { backgroundColor: colors.card, boxShadow: shadow.raised },
  distance: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.pill },
  lip: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: -1,
    height: LIP + 3,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.page,
  },
}));
