import { useMemo, useRef, useState } from 'react';
import { I18nManager, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { usePromotions } from '../../hooks/promotions/usePromotions.js';
import { Pager } from './Pager.js';
import { CARD_HEIGHT, PromotionCard } from './PromotionCard.js';
import { PromotionSheet } from './PromotionSheet.js';

const NARROW_WIDTH = 360;
/** A finger that moves further than this is swiping. */
const SLOP = 10;

/** The carousel takes only sideways swipes, so that the page can still be scrolled up and down. */
function sidewaysOnly(pan) {
  pan.activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]);
  pan.config.touchAction = 'pan-y';
}

function Slides({ promotions, isReversed, onOpen }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const carousel = useRef(null);
  const touchedAt = useRef(0);
  const [current, setCurrent] = useState(0);
  const slides = useMemo(() => (isReversed ? [...promotions].reverse() : promotions), [isReversed, promotions]);
  const count = promotions.length;
  /** Converts a promotion's index to its slide's, or the other way, since the slides may be in reverse order. */
  const turned = (index) => (isReversed ? count - 1 - index : index);

  // The card travels with the finger, so a browser takes the end of a swipe for a press on it.
  const noteTouch = ({ nativeEvent }) => void (touchedAt.current = nativeEvent.pageX);
  const endsSwipe = ({ nativeEvent: { pageX } = {} } = {}) => pageX > 0 && Math.abs(pageX - touchedAt.current) > SLOP;

  const renderSlide = ({ item, index }) => (
    <View onStartShouldSetResponderCapture={noteTouch}>
      <PromotionCard
        promotion={item}
        isNarrow={width < NARROW_WIDTH}
        tabIndex={turned(index) === current ? 0 : -1}
        onPress={(event) => endsSwipe(event) || onOpen(item)}
      />
    </View>
  );

  return (
    <View style={styles.bleed}>
      <Carousel
        ref={carousel}
        data={slides}
        defaultIndex={turned(0)}
        loop={false}
        snapMode="nearest"
        snapMomentum={0.15}
        scrollEnabled={count > 1}
        style={{ width, height: CARD_HEIGHT }}
        renderItem={renderSlide}
        onConfigurePanGesture={sidewaysOnly}
        onSnapToItem={(index) => setCurrent(turned(index))}
      />
      {count > 1 && (
        <Pager
          count={count}
          current={current}
          onChoose={(at) => carousel.current.scrollTo({ index: turned(at), animated: true })}
        />
      )}
    </View>
  );
}

/** The platform's promotions, for a page with the usual gutters. With none it takes no room. */
export function PromotionsCarousel() {
  const { isRtl } = useTheme();
  const promotions = usePromotions();
  const [openId, setOpenId] = useState(null);
  const opened = promotions.find(({ id }) => id === openId);
  if (promotions.length === 0) return null;

  // The library mirrors by the system's flag, which a browser lacks and some phones fail to change.
  const isReversed = isRtl !== Boolean(I18nManager.isRTL);
  return (
    <>
      <Slides
        key={[isReversed, ...promotions.map(({ id }) => id)].join()}
        promotions={promotions}
        isReversed={isReversed}
        onOpen={({ id }) => setOpenId(id)}
      />
      {opened && <PromotionSheet promotion={opened} onClose={() => setOpenId(null)} />}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ bleed: { marginHorizontal: -space.lg } }));
