import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, Button, EmptyState, ModalLayer, Screen, TextLink } from '../../components/ui/index.js';
import { MessageLayer } from '../../components/ui/DialogProvider.js';
import { useServices } from '../../context/ServicesContext.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';

/** Says why a permission is needed before the system asks for it, and how to give it after a refusal. */
export function PermissionScreen() {
  const { t } = useTranslation('permissions');
  const { adapters, permissions } = useServices();
  const isShort = useIsShortScreen();
  const asking = useStore(permissions.store, (state) => state.asking);
  if (!asking) return null;

  const { kind, status, wasPrompted } = asking;
  const needsSettings = status === 'blocked' || wasPrompted;
  const warning = status === 'approximate' ? 'approximate' : needsSettings && 'refused';

  const footer = (
    <>
      {needsSettings ? (
        <Button icon="settings-outline" label={t('openSettings')} onPress={() => adapters.permissions.openSettings()} />
      ) : (
        <Button label={t('continue')} onPress={permissions.prompt} />
      )}
      <TextLink color="quiet" label={t('notNow')} onPress={permissions.decline} />
    </>
  );

  return (
    <ModalLayer label={t(`${kind}.title`)} onDismiss={permissions.decline}>
      <Screen form footer={footer}>
        <EmptyState compact={isShort} drawing={kind} title={t(`${kind}.title`)} text={t(`${kind}.why`)} />
        {warning && <Banner tone="warning" text={t(`${kind}.${warning}`)} />}
      </Screen>
      <MessageLayer />
    </ModalLayer>
  );
}
