import { isUnknown } from '@sekka/core/client/tolerant.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { useOpenLink } from '../../context/LinkContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { Button, Pill, Sheet, Text } from '../ui/index.js';
import { groundOf, PromotionArt } from './PromotionArt.js';

export function PromotionSheet({ promotion, onClose }) {
  const { t } = useTranslation('promotions');
  const format = useFormat();
  const styles = useStyles();
  const openLink = useOpenLink();
  const { art, endsAt, linkTo } = promotion;

  function follow() {
    onClose();
    openLink({ to: linkTo });
  }

  const action =
    linkTo && !isUnknown(linkTo)
      ? { label: t(`open.${linkTo}`), onPress: follow }
      : { variant: 'second', label: t('ok'), onPress: onClose };

  return (
    <Sheet title={format.localized(promotion, 'title')} footer={<Button {...action} />} onClose={onClose}>
      <View style={[styles.picture, groundOf(art)]}>
        <PromotionArt art={art} size={120} />
      </View>
      <Pill icon="calendar" label={t('until', { time: format.dateTime(endsAt) })} />
      <Text>{format.localized(promotion, 'text')}</Text>
    </Sheet>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  picture: { alignItems: 'center', padding: space.sm, borderRadius: radius.dialog },
}));
