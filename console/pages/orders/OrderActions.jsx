import { Button, Textarea } from '@mantine/core';
import { isBeforePickup, isBoundForCustomer } from '@sekka/core/rules/orderSteps.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/index.js';
import { SettleDialog, unsettledCaptains } from './SettleDialog.jsx';

const ACTIONS = {
  release: { route: 'opsReleaseOrder', suits: isBeforePickup },
  return: { route: 'opsReturnOrder', suits: isBoundForCustomer },
  settle: { suits: (order) => unsettledCaptains(order).length > 0, Dialog: SettleDialog },
  cancel: { route: 'opsCancelOrder', suits: ({ closedAt, cancelledAt }) => !closedAt && !cancelledAt, tone: 'danger' },
};

function ReasonDialog({ action, order, onClose }) {
  const { t } = useTranslation('orders');
  return (
    <FormDialog
      route={ACTIONS[action].route}
      tone={ACTIONS[action].tone}
      request={{ params: { id: order.id } }}
      title={t(`act.${action}.title`)}
      hint={t(`act.${action}.hint`)}
      done={t(`act.${action}.done`)}
      submitLabel={t(`act.${action}.title`)}
      cancelLabel={t('back')}
      initialValues={{ reason: '' }}
      onClose={onClose}
    >
      {(form) => <Textarea label={t('reason')} description={t('optional')} {...form.getInputProps('reason')} />}
    </FormDialog>
  );
}

/** A button for each thing that operations can do to the order as it stands. */
export function OrderActions({ order }) {
  const { t } = useTranslation('orders');
  const [action, setAction] = useState(null);
  const Dialog = ACTIONS[action]?.Dialog ?? ReasonDialog;
  return (
    <>
      {Object.entries(ACTIONS)
        .filter(([, { suits }]) => suits(order))
        .map(([name, { tone }]) => (
          <Button key={name} variant={tone ? 'outline' : 'default'} color={tone} onClick={() => setAction(name)}>
            {t(`act.${name}.title`)}
          </Button>
        ))}
      {action && <Dialog action={action} order={order} onClose={() => setAction(null)} />}
    </>
  );
}
