import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { useKeepProgress } from '../../hooks/training/useCourse.js';
import { useOnLeave } from '../../hooks/useOnLeave.js';
import { Card, EmptyState } from '../ui/index.js';

const SAVE_EVERY_SECONDS = 5;
// The page's padding, and a glimpse of what is under the video.
const ROOM_AROUND = 68;

/**
 * Plays a lesson from where it was left, and keeps the place. Trying again starts a new player. The captions are at the
 * foot of the picture, so all of it must fit in `visibleHeight`, the room between the header and the footer.
 */
export function LessonVideo({ lesson, visibleHeight }) {
  const [attempt, setAttempt] = useState(0);
  return (
    <Player
      key={`${lesson.video.uri}:${attempt}`}
      lesson={lesson}
      height={Math.max(0, visibleHeight - ROOM_AROUND)}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}

function Player({ lesson: { id, video, positionSeconds, watched }, height, onRetry }) {
  const { t } = useTranslation('training');
  const styles = useStyles();
  const keep = useKeepProgress(id);
  const hasStarted = useRef(false);
  const player = useVideoPlayer({ uri: video.uri, useCaching: true }, (created) => {
    created.timeUpdateEventInterval = SAVE_EVERY_SECONDS;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (status !== 'readyToPlay' || hasStarted.current) return;
    hasStarted.current = true;
    player.seekBy(positionSeconds);
    player.play();
  }, [player, positionSeconds, status]);

  useOnLeave(() => player.pause());
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (player.playing && currentTime >= 1) keep({ positionSeconds: Math.floor(currentTime), watched });
  });
  useEventListener(player, 'playToEnd', () => hasStarted.current && keep({ positionSeconds: 0, watched: true }));

  if (status === 'error') {
    const action = { label: t('retry'), icon: 'refresh', onPress: onRetry };
    return (
      <Card>
        <EmptyState
          compact
          role="alert"
          icon="videocam-off"
          title={t('noVideo.title')}
          text={t('noVideo.text')}
          action={action}
        />
      </Card>
    );
  }
  return (
    <View style={[styles.frame, { height }]}>
      <VideoView player={player} playsInline contentFit="contain" surfaceType="textureView" style={styles.video} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.onAccent },
  video: { width: '100%', height: '100%' },
}));
