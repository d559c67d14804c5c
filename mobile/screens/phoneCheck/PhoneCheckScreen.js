import { useTranslation } from 'react-i18next';
import { FailedCheck, PassedCheck } from '../../components/phoneCheck/CheckRows.js';
import { TestOfferButton } from '../../components/phoneCheck/TestOfferButton.js';
import { Header, LoadingState, MenuCard, Screen } from '../../components/ui/index.js';
import { usePhoneCheck } from '../../hooks/phoneCheck/usePhoneCheck.js';

export function PhoneCheckScreen({ navigation }) {
  const { t } = useTranslation('phoneCheck');
  const checks = usePhoneCheck();
  const failed = checks?.filter(({ isFine }) => !isFine) ?? [];
  const passed = checks?.filter(({ isFine }) => isFine) ?? [];
  const summary = failed.length > 0 ? t('toMend', { count: failed.length }) : t('ready');

  return (
    <Screen
      header={<Header title={t('title')} subtitle={checks && summary} onBack={navigation.goBack} />}
      footer={<TestOfferButton />}
    >
      {!checks && <LoadingState cards={2} />}
      {failed.map((check) => (
        <FailedCheck key={check.name} check={check} />
      ))}
      {passed.length > 0 && (
        <MenuCard>
          {passed.map((check) => (
            <PassedCheck key={check.name} check={check} />
          ))}
        </MenuCard>
      )}
    </Screen>
  );
}
