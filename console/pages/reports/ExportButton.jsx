import { Button } from '@mantine/core';
import { IoDownloadOutline } from 'react-icons/io5';
import { useApiMutation, useStaff } from '../../hooks/index.js';
import { saveFile } from '../../utils/saveFile.js';

/** Downloads the CSV of `route`, for the roles that may. A large file may take as long as it needs. */
export function ExportButton({ route, query, children }) {
  const download = useApiMutation(route, { onSuccess: saveFile, onSettled: undefined });
  if (!useStaff().can(route)) return null;
  return (
    <Button
      variant="default"
      leftSection={<IoDownloadOutline size={18} />}
      loading={download.isPending}
      onClick={() => download.mutate({ query, timeoutMs: 0 })}
    >
      {children}
    </Button>
  );
}
