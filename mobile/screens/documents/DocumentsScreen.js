import { isApplying, mayReplace } from '@sekka/core/rules/documents.js';
import { useTranslation } from 'react-i18next';
import { ApplicationStatus } from '../../components/documents/ApplicationStatus.js';
import { DocumentTile } from '../../components/documents/DocumentTile.js';
import { SubmitFooter } from '../../components/documents/SubmitFooter.js';
import { StepHeader } from '../../components/signup/StepHeader.js';
import { Banner, DashedRule, Header, MenuRow, QueryView, Row, Screen } from '../../components/ui/index.js';
import { VEHICLE_ICONS } from '../../constants/vehicles.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useCaptain } from '../../hooks/useAppData.js';
import { useWayBack } from '../../hooks/useWayBack.js';

export function DocumentsScreen({ navigation }) {
  const { t } = useTranslation('documents');
  const captain = useCaptain();
  const goBack = useWayBack();
  const query = useApiQuery('listDocuments');
  const editable = query.data?.items.filter((document) => mayReplace(captain, document));

  const header = goBack ? (
    <Header title={t('title')} onBack={goBack} />
  ) : (
    <StepHeader step="documents" isDone={!isApplying(captain)} />
  );
  const footer = isApplying(captain) && editable && <SubmitFooter documents={editable} />;

  // A new status starts at the top of the page, where it is told.
  return (
    <Screen key={captain.status} form header={header} footer={footer}>
      <ApplicationStatus captain={captain} />
      <QueryView query={query}>
        {({ items }) => (
          <Row wrap gap="xs" align="flex-start" justify="space-between">
            {items.map((document) => (
              <DocumentTile key={document.kind} document={document} editable={editable.includes(document)} />
            ))}
          </Row>
        )}
      </QueryView>
      {isApplying(captain) && (
        <>
          <DashedRule />
          <MenuRow
            icon={VEHICLE_ICONS[captain.vehicleType]}
            label={t('signup:profile.edit')}
            hint={[captain.name, t(`signup:vehicle.${captain.vehicleType}`)].join(' · ')}
            onPress={() => navigation.navigate('Profile')}
          />
        </>
      )}
      <Banner tone="neutral" icon="lock-closed" text={t('private')} />
    </Screen>
  );
}
