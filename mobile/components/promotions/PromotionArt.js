import { promotionArt } from '@sekka/core/design/promotionArt.js';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

export const groundOf = (art) => ({ backgroundColor: promotionArt[art].ground });

export function PromotionArt({ art, size }) {
  return (
    <View aria-hidden>
      <SvgXml xml={promotionArt[art].svg} width={size} height={size} />
    </View>
  );
}
