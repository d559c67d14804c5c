import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ConnectionFrame } from '../../components/shell/ConnectionFrame.js';
import { StopSharingButton } from '../../components/shell/StopSharingButton.js';
import { Button, Card, EmptyState, Screen, Text } from '../../components/ui/index.js';
import { useToast } from '../../context/DialogContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useConfig, useHasNetwork } from '../../hooks/useAppData.js';
import { useServerTime } from '../../hooks/useCountdown.js';

export function MaintenanceScreen({ onRetry, onFinishDelivery }) {
  const { t } = useTranslation('shell');
  const format = useFormat();
  const toast = useToast();
  const styles = useStyles();
  const hasNetwork = useHasNetwork();
  const { maintenanceUntil } = useConfig();
  const backAt = useServerTime((now) => Date.parse(maintenanceUntil) > now && format.dateTime(maintenanceUntil, now));
  const retry = useMutation({ mutationFn: onRetry });

  // TanStack drops this callback once the screen has gone, so the toast shows only if maintenance is still going on.
  const check = () =>
    retry.mutate(null, { onSuccess: () => hasNetwork && toast(t('maintenance.still'), { tone: 'info' }) });

  const footer = (
    <>
      {onFinishDelivery && <Button label={t('finishDelivery')} onPress={onFinishDelivery} />}
      <Button variant="second" icon="refresh" label={t('retry')} busy={retry.isPending} onPress={check} />
      {hasNetwork && <StopSharingButton variant="quiet" />}
    </>
  );

  return (
    <ConnectionFrame>
      <Screen footer={footer}>
        <EmptyState drawing="maintenance" title={t('maintenance.title')} text={t('maintenance.text')}>
          <Card style={styles.backAt}>
            <Text variant="small" color="quiet" align="center">
              {t('maintenance.backAt')}
            </Text>
            <Text variant="heading" align="center">
              {backAt || t('maintenance.soon')}
            </Text>
          </Card>
        </EmptyState>
      </Screen>
    </ConnectionFrame>
  );
}

const useStyles = makeStyles(({ space }) => ({
  backAt: { alignSelf: 'stretch', gap: space.xxs },
}));
