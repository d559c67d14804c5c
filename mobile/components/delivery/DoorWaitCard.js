import { callsMissing, waitEndsAt } from '@sekka/core/rules/orders/orderSteps.js';
import { MINUTE, SECOND } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useConfig } from '../../hooks/useAppData.js';
import { useCountdown } from '../../hooks/useCountdown.js';
import { Button, Card, Column, Pill, Row, Text } from '../ui/index.js';
import { CashDue } from './CashDue.js';
import { CountdownRing } from './CountdownRing.js';

/**
 * The wait for a customer who does not answer. The return opens when it ends, and asks first for any missing call.
 * It shows the cash, because it pushes the task's card out of view.
 */
export function DoorWaitCard({ order, dense, onCall, onReturn }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const styles = useStyles();
  const dialog = useDialog();
  const config = useConfig();
  const seconds = useCountdown(waitEndsAt(order, config));
  const missing = callsMissing(order, config);
  const time = format.countdown(seconds * SECOND);

  async function startReturn() {
    const [topic, icon, proceed] = missing ? ['callFirst', 'call', onCall] : ['confirm', 'arrow-undo', onReturn];
    const say = (part) => t(`wait.${topic}.${part}`, { count: missing });
    if (await dialog.confirm({ icon, title: say('title'), text: say('text'), confirmLabel: say('action') })) proceed();
  }

  return (
    <Card style={dense && styles.dense}>
      <Row gap={dense ? 'md' : 'lg'}>
        <CountdownRing
          size={dense ? 76 : 88}
          seconds={seconds}
          total={(config.waitMinutes * MINUTE) / SECOND}
          label={t('wait.left', { time })}
        >
          <Text tabular variant={dense ? 'strong' : 'heading'} maxFontSizeMultiplier={1.1}>
            {time}
          </Text>
        </CountdownRing>
        <Column grow gap="xs">
          <Text variant="strong">{t(seconds ? 'wait.title' : 'wait.over')}</Text>
          <Text variant={dense ? 'caption' : 'small'} color="quiet">
            {t(seconds || missing ? 'wait.keepCalling' : 'wait.mayReturn')}
          </Text>
          <Pill
            icon={missing ? 'call' : 'checkmark-circle'}
            tone={missing ? 'warning' : 'success'}
            label={
              missing
                ? t('wait.calls', { made: order.callsCount, needed: config.minCalls })
                : t('wait.called', { count: order.callsCount })
            }
          />
        </Column>
      </Row>
      <Button
        compact
        variant="second"
        icon="arrow-undo"
        label={t('wait.return')}
        disabled={seconds > 0}
        onPress={startReturn}
      />
      <CashDue order={order} />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  dense: { gap: space.sm, paddingTop: space.md, paddingBottom: space.sm },
}));
