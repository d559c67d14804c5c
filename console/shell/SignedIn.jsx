import { Center, Loader } from '@mantine/core';
import { createFormat } from '@sekka/core/format/index.js';
import { calendarFromOffsets } from '@sekka/core/rules/time.js';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/States.jsx';
import { useApiQuery } from '../hooks/useApiQuery.js';
import { FormatContext } from '../hooks/useFormat.js';
import { StaffContext } from '../hooks/useStaff.js';
import { refresh } from '../services/queries.js';
import { session } from '../services/session.js';
import { socket } from '../services/socket.js';
import { Shell } from './Shell.jsx';
import { SignIn } from './SignIn.jsx';

function Workspace() {
  const { language } = useTranslation().i18n;
  const me = useApiQuery('opsGetMe');
  const offsets = useApiQuery('getConfig', {}, { select: (config) => config.cairoOffsets });
  useEffect(() => socket.open(), []);

  const format = useMemo(() => {
    const calendar = offsets.data && calendarFromOffsets(offsets.data);
    return calendar && { ...createFormat({ language, calendar }), calendar };
  }, [language, offsets.data]);

  if (!me.data || !format) {
    const error = me.error ?? offsets.error;
    return <Center h="100dvh">{error ? <ErrorState error={error} onRetry={refresh} /> : <Loader />}</Center>;
  }
  return (
    <StaffContext value={me.data}>
      <FormatContext value={format}>
        <Shell />
      </FormatContext>
    </StaffContext>
  );
}

/** Sign-in shows at whatever address was asked for, so a link leads to its page afterwards. */
export const SignedIn = () => (useSyncExternalStore(session.onChange, session.token) ? <Workspace /> : <SignIn />);
