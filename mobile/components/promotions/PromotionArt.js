import { promotionArt } from '@sekka/core/design/promotionArt.js';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** A newer server may name a picture that this version does not have. */
const pictureOf = (art) => promotionArt[art] ?? promotionArt.clock;

export const groundOf = (art) => ({ backgroundColor: pictureOf(art).ground });

export function PromotionArt({ art, size }) {
  return (
    <View aria-hidden>
      <SvgXml xml={pictureOf(art).svg} width={size} height={size} />
    </View>
  );
}
