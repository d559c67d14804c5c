import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { Card, Column, Icon, Pill, Row, Text } from '../ui/index.js';

const PILLS = {
  watched: { tone: 'success', icon: 'checkmark-circle' },
  started: { tone: 'warning' },
  fresh: { tone: 'neutral' },
};

const megabytes = (bytes) => Math.ceil((bytes / 2 ** 20) * 10) / 10;

export function LessonCard({ lesson: { number, title, video, watched, positionSeconds }, onPress }) {
  const { t } = useTranslation('training');
  const format = useFormat();
  const styles = useStyles();
  const state = (watched && 'watched') || (positionSeconds > 0 ? 'started' : 'fresh');
  const meta = video
    ? t('lessonWithSize', { number, size: format.number(megabytes(video.bytes)) })
    : t('lesson', { number });
  return (
    <Card onPress={onPress}>
      <Row gap="gap">
        <View aria-hidden style={styles.poster}>
          {video?.poster && <Image source={video.poster} style={StyleSheet.absoluteFill} />}
          <View style={styles.disc}>
            <Icon name={video ? 'play' : 'reader'} size={18} color="onAccent" />
          </View>
        </View>
        <Column grow gap="xs">
          <Text variant="caption" color="quiet">
            {meta}
          </Text>
          <Text variant="strong">{title}</Text>
          <Pill label={t(`state.${state}`)} {...PILLS[state]} />
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  poster: {
    width: 76,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.hero,
  },
  disc: { padding: 9, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
