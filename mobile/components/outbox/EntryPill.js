import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/index.js';

const LOOKS = {
  waiting: { tone: 'warning', icon: 'time' },
  sending: { tone: 'info', icon: 'cloud-upload' },
  confirmed: { tone: 'success', icon: 'checkmark-done' },
  refused: { tone: 'danger', icon: 'alert-circle' },
};

/** How far a queued request has got. */
export function EntryPill({ state }) {
  const { t } = useTranslation('outbox');
  return <Pill label={t(`state.${state}`)} {...LOOKS[state]} />;
}
