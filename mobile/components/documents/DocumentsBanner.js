import { useNavigation } from '@react-navigation/native';
import { LICENCE } from '@sekka/core/rules/accounts/documents.js';
import { HOUR } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useDocuments } from '../../hooks/documents/useDocuments.js';
import { Banner } from '../ui/index.js';

/** Asks a working captain for a new photo of a document, for as long as one is wanted. */
export function DocumentsBanner() {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  // Documents seldom change, and a notification about them has the list read again.
  const wanted = useDocuments({ staleTime: 12 * HOUR }).documents.find(({ isWanted }) => isWanted);
  if (!wanted) return null;
  return (
    <Banner
      tone={wanted.notice.color}
      icon="id-card"
      text={t(wanted.kind === LICENCE ? 'wanted.licence' : 'wanted.id')}
      action={{ label: t('wanted.open'), onPress: () => navigation.navigate('Documents') }}
    />
  );
}
