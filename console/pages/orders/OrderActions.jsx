import { Button, Textarea } from '@mantine/core';
import { isBeforePickup, isBoundForCustomer } from '@sekka/core/rules/orders/orderSteps.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/index.js';
import { useOpen, useStaff } from '../../hooks/index.js';
import { OfferByHand } from '../board/OfferByHand.jsx';
import { SettleDialog, tripsToSettle } from './SettleDialog.jsx';

const ACTIONS = {
  offer: {
    route: 'opsOfferOrder',
    suits: ({ status, goodsElsewhere }) => status === 'offered' && !goodsElsewhere,
    Dialog: OfferByHand,
  },
  release: { route: 'opsReleaseOrder', suits: isBeforePickup },
  return: { route: 'opsReturnOrder', suits: isBoundForCustomer },
  settle: { route: 'opsSettleOrder', suits: (order) => tripsToSettle(order).length > 0, Dialog: SettleDialog },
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
      {(form) => (
        <Textarea
          label={t('reason')}
          description={t(action === 'cancel' ? 'act.cancel.whoReads' : 'act.staffOnly')}
          {...form.getInputProps('reason')}
        />
      )}
    </FormDialog>
  );
}

/** A button for each thing that operations can do to the order as it stands. */
export function OrderActions({ order }) {
  const { t } = useTranslation('orders');
  const [action, setAction] = useState(null);
  const { can } = useStaff();
  const open = useOpen();
  const Dialog = ACTIONS[action]?.Dialog ?? ReasonDialog;
  return (
    <>
      {!order.closedAt && can('opsChangeOrder') && (
        <Button variant="default" onClick={() => open(`/orders/${order.id}/change`)}>
          {t('change.title')}
        </Button>
      )}
      {Object.entries(ACTIONS)
        .filter(([, { route, suits }]) => can(route) && suits(order))
        .map(([name, { tone }]) => (
          <Button key={name} variant={tone ? 'outline' : 'default'} color={tone} onClick={() => setAction(name)}>
            {t(`act.${name}.title`)}
          </Button>
        ))}
      {action && <Dialog action={action} order={order} onClose={() => setAction(null)} />}
    </>
  );
}
