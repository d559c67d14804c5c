import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner, Button, EmptyState, Screen, TextLink } from '../../components/ui/index.js';
import { MessageLayer } from '../../context/DialogContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';

/** Says why a permission is needed before the system asks for it, and how to give it after a refusal. */
export function PermissionScreen() {
  const { t } = useTranslation('permissions');
  const { adapters, permissions } = useServices();
  const { direction } = useTheme();
  const styles = useStyles();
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
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t(`${kind}.title`)}
      onRequestClose={permissions.decline}
    >
      <SafeAreaProvider>
        <View dir={direction} style={styles.page}>
          <Screen form footer={footer}>
            <EmptyState compact={isShort} drawing={kind} title={t(`${kind}.title`)} text={t(`${kind}.why`)} />
            {warning && <Banner tone="warning" text={t(`${kind}.${warning}`)} />}
          </Screen>
          <MessageLayer />
        </View>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = makeStyles(() => ({ page: { flex: 1 } }));
