import { Button, Center, FileButton, Progress, Stack, Text } from '@mantine/core';
import { LIMITS } from '@sekka/core/rules/limits.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline } from 'react-icons/io5';
import { toast } from '../../components/index.js';
import { useApiMutation } from '../../hooks/index.js';

const FRAME = { width: '100%', height: 220, borderRadius: 16, background: 'var(--fill)' };

/** A lesson's video in one language, and the way to replace it. */
export function LessonVideo({ lessonId, language, video }) {
  const { t } = useTranslation('training');
  const [progress, setProgress] = useState(0);
  const resetPicker = useRef(null);
  const upload = useApiMutation('opsUploadLessonVideo', { done: t('video.done') });

  function send(file) {
    resetPicker.current();
    if (file?.size > LIMITS.videoBytes) toast(t('video.tooLarge'), 'danger');
    else if (file) upload.mutate({ params: { id: lessonId, language }, file, onProgress: setProgress });
  }

  return (
    <Stack gap="xs" w={200}>
      {video ? (
        <video controls preload="metadata" src={video.url} poster={video.posterUrl ?? undefined} style={FRAME} />
      ) : (
        <Center p="sm" style={FRAME}>
          <Text c="dimmed" size="sm" ta="center">
            {t('video.none')}
          </Text>
        </Center>
      )}
      <FileButton accept="video/mp4" resetRef={resetPicker} onChange={send}>
        {(picker) => (
          <Button
            variant="default"
            size="xs"
            leftSection={<IoCloudUploadOutline size={16} />}
            loading={upload.isPending}
            {...picker}
          >
            {t(`video.${language}`)}
          </Button>
        )}
      </FileButton>
      {upload.isPending && <Progress aria-label={t('loading')} value={progress * 100} />}
    </Stack>
  );
}
