import { PHOTO_FIELDS } from '@sekka/core/rules/orders/orderSteps.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { useHasNetwork } from '../../hooks/useAppData.js';
import { DocumentPicture } from '../documents/DocumentPicture.js';
import { Button, EmptyState, NoNetworkState, Row, Sheet } from '../ui/index.js';

function Photo({ fileKey, label }) {
  const { t } = useTranslation('trips');
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const styles = useStyles();
  const hasNetwork = useHasNetwork();
  const [hasFailed, setHasFailed] = useState(false);
  const retry = () => setHasFailed(false);

  if (hasFailed && !hasNetwork) return <NoNetworkState compact onRetry={retry} />;
  if (hasFailed) {
    const action = { label: t('retry'), icon: 'refresh', onPress: retry };
    return <EmptyState compact icon="image" title={t('photos.failed')} text={t('photos.mayBeGone')} action={action} />;
  }
  return (
    <View style={[styles.frame, { height: height * 0.6 }]}>
      <ActivityIndicator aria-hidden color={colors.quiet} />
      <DocumentPicture fileKey={fileKey} label={label} contentFit="contain" onFail={() => setHasFailed(true)} />
    </View>
  );
}

/** The captain's photos of an order, in a titled `Frame`. Each costs data, so it is fetched only when it is tapped. */
export function TripPhotos({ order, Frame }) {
  const { t } = useTranslation('trips');
  const [opened, setOpened] = useState(null);
  const photos = Object.entries(PHOTO_FIELDS)
    .map(([status, field]) => ({ fileKey: order[field], label: t(`photos.${status}`) }))
    .filter(({ fileKey }) => fileKey);
  if (!photos.length) return null;
  return (
    <Frame title={t('photos.title')}>
      <Row gap="sm" align="stretch">
        {photos.map((photo) => (
          <Button
            key={photo.fileKey}
            compact
            grow
            variant="soft"
            icon="image"
            label={photo.label}
            onPress={() => setOpened(photo)}
          />
        ))}
      </Row>
      {opened && (
        <Sheet title={opened.label} onClose={() => setOpened(null)}>
          <Photo {...opened} />
        </Sheet>
      )}
    </Frame>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { justifyContent: 'center', overflow: 'hidden', borderRadius: radius.panel, backgroundColor: colors.fill },
}));
