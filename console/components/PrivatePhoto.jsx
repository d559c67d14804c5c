import { Box, Button, Image, Modal, Skeleton, Text, UnstyledButton } from '@mantine/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoRefresh } from 'react-icons/io5';
import { useApiQuery } from '../hooks/useApiQuery.js';
import classes from './parts.module.css';

function Picture({ file, ...props }) {
  const show = useCallback(
    (image) => {
      const address = URL.createObjectURL(file);
      image.src = address;
      return () => URL.revokeObjectURL(address);
    },
    [file],
  );
  return <Image ref={show} fit="contain" {...props} />;
}

/** A captain's photo, fetched with the staff token. A click enlarges it. */
export function PrivatePhoto({ fileKey, route = 'opsGetPhoto', params = { fileKey }, label, height = 200 }) {
  const { t } = useTranslation();
  const [turns, setTurns] = useState(null);
  // Read once for each showing and never kept, since the audit log records each view of a document.
  const photo = useApiQuery(route, { params }, { staleTime: 'static', gcTime: 0 });

  if (photo.error) {
    return (
      <Box className={classes.photo} h={height} p="sm" ta="center">
        {photo.error.retryable ? (
          <Button variant="default" onClick={() => photo.refetch()}>
            {t('retry')}
          </Button>
        ) : (
          <Text size="sm" c="dimmed">
            {photo.error.status === 404 ? t('photo.gone') : photo.error.message}
          </Text>
        )}
      </Box>
    );
  }
  if (!photo.data) return <Skeleton height={height} radius="lg" />;

  return (
    <>
      <UnstyledButton className={classes.photo} onClick={() => setTurns(0)}>
        <Picture file={photo.data} alt={label} h={height} />
      </UnstyledButton>
      <Modal
        opened={turns !== null}
        onClose={() => setTurns(null)}
        title={label}
        fullScreen
        radius={0}
        closeButtonProps={{ 'aria-label': t('close') }}
      >
        <Box className={classes.photo}>
          <Picture
            file={photo.data}
            alt={label}
            h="78vh"
            w={turns % 2 ? '78vh' : '100%'}
            style={{ rotate: `${turns * 90}deg` }}
          />
        </Box>
        <Button color="neutral" mt="sm" leftSection={<IoRefresh size={18} />} onClick={() => setTurns(turns + 1)}>
          {t('photo.turn')}
        </Button>
      </Modal>
    </>
  );
}
