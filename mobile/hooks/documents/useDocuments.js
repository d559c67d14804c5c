import { hasLapsed, isRetakeWanted, mayReplace } from '@sekka/core/rules/accounts/documents.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useApiQuery } from '../useApiQuery.js';
import { useCaptain } from '../useAppData.js';
import { useToday } from '../useToday.js';

/**
 * The captain's documents, each with:
 * - editable: whether it may be photographed now
 * - isWanted: whether a working captain is being asked for a new photo of it
 * - notice: `{ text, color }`, what there is to say about it, such as why it was rejected
 */
export function useDocuments(queryOptions) {
  const { t } = useTranslation('documents');
  const { fullDate } = useFormat();
  const captain = useCaptain();
  const today = useToday();
  const query = useApiQuery('listDocuments', {}, queryOptions);

  function noticeOf(document, isWanted) {
    const { status, rejectReason, earlierRejectReason, expiresOn } = document;
    if (rejectReason) return { text: rejectReason, color: 'danger' };
    if (earlierRejectReason) return { text: t('notice.earlier', { reason: earlierRejectReason }), color: 'quiet' };
    if (!isWanted) return null;
    if (status === 'missing') return { text: t(`notice.licenceOf.${captain.pendingVehicleType}`), color: 'warning' };
    const [words, color] = hasLapsed(document, today) ? ['notice.expired', 'danger'] : ['notice.expires', 'warning'];
    return { text: t(words, { date: fullDate(expiresOn) }), color };
  }

  const documents = (query.data?.items ?? []).map((document) => {
    const isWanted = isRetakeWanted(captain, document, today);
    return {
      ...document,
      isWanted,
      editable: mayReplace(captain, document, today),
      notice: noticeOf(document, isWanted),
    };
  });
  return { query, documents };
}
