import { useTranslation } from 'react-i18next';
import { StepHeader, StepTitle } from '../../components/signup/StepHeader.js';
import { TermsText } from '../../components/signup/TermsText.js';
import { Button, FieldError, Header, Hint, Pill, QueryView, Screen } from '../../components/ui/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { useReachedEnd } from '../../hooks/signup/useReachedEnd.js';
import { useApiMutation } from '../../hooks/useApiMutation.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useCaptain } from '../../hooks/useAppData.js';
import { useWayBack } from '../../hooks/useWayBack.js';

export function TermsScreen() {
  const { t } = useTranslation('signup');
  const query = useApiQuery('getTerms');
  const goBack = useWayBack();
  const header = goBack ? <Header title={t('account:terms')} onBack={goBack} /> : <StepHeader step="terms" />;

  // Each version is a page of its own, to be read to its own end.
  if (query.data) return <Reading key={query.data.version} terms={query.data} header={header} onAgreed={goBack} />;
  return (
    <Screen header={header}>
      <QueryView query={query} />
    </Screen>
  );
}

function Reading({ terms, header, onAgreed }) {
  const { t } = useTranslation('signup');
  const format = useFormat();
  const { version, publishedAt } = terms;
  const isAccepted = useCaptain().termsVersion >= version;
  const { hasReachedEnd, scrollProps } = useReachedEnd();
  const accept = useApiMutation('acceptTerms', { refreshes: ['getTerms'], onSuccess: onAgreed });

  const footer = !isAccepted && (
    <>
      <FieldError>{accept.error?.message}</FieldError>
      <Hint align="center">{t(hasReachedEnd ? 'terms.atEnd' : 'terms.scroll')}</Hint>
      <Button
        label={t('terms.agree')}
        disabled={!hasReachedEnd}
        busy={accept.isPending}
        onPress={() => accept.mutate({ body: { version } })}
      />
    </>
  );

  return (
    <Screen form header={header} footer={footer} scrollProps={scrollProps}>
      <StepTitle title={t('terms.title')} text={t('terms.version', { version, date: format.fullDate(publishedAt) })} />
      {isAccepted && <Pill tone="success" icon="checkmark-circle" label={t('terms.accepted')} />}
      <TermsText text={format.localized(terms, 'text')} />
    </Screen>
  );
}
