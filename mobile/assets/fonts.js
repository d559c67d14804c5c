import { Alexandria_500Medium } from '@expo-google-fonts/alexandria/500Medium';
import { Alexandria_700Bold } from '@expo-google-fonts/alexandria/700Bold';
import { Alexandria_800ExtraBold } from '@expo-google-fonts/alexandria/800ExtraBold';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import { type } from '@sekka/core/design/tokens.js';

/** Each weight is imported by itself, since a family's index would ship all of them. */
export const fontFiles = {
  Alexandria500: Alexandria_500Medium,
  Alexandria700: Alexandria_700Bold,
  Alexandria800: Alexandria_800ExtraBold,
  Montserrat500: Montserrat_500Medium,
  Montserrat700: Montserrat_700Bold,
  Montserrat800: Montserrat_800ExtraBold,
};

/** Alexandria has Latin letters drawn to match Montserrat, so it sets any text that mixes the two scripts. */
export function fontStyle(variant, arabic) {
  const { size, weight, tracking = 0 } = type[variant];
  const leading = (arabic ? 1.6 : 1.4) - (size >= type.heading.size ? 0.12 : 0);
  return {
    fontFamily: `${arabic ? 'Alexandria' : 'Montserrat'}${weight}`,
    fontSize: size,
    lineHeight: Math.round(size * leading),
    letterSpacing: arabic ? 0 : tracking,
  };
}
