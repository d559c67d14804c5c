import { cancelBlocker, cancelDeadline } from '@sekka/core/rules/shifts.js';
import { useTranslation } from 'react-i18next';
import { useDialog, useToast } from '../../context/DialogContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { haptics } from '../../utils/haptics.js';
import { useApiMutation } from '../useApiMutation.js';

/** Sends one change. Success is a toast, and a refusal a dialog with the server's reason. */
function useShiftChange(routeName, words) {
  const { t } = useTranslation('shifts');
  const dialog = useDialog();
  const toast = useToast();
  return useApiMutation(routeName, {
    refreshes: ['listShifts', 'listBookings', 'getBooking'],
    onSuccess() {
      haptics.success();
      toast(t(`${words}.done`), { tone: 'success' });
    },
    onError(error) {
      const text = error.offline ? t('noNetwork.text') : error.message;
      dialog.alert({ tone: 'warning', title: t(`${words}.refused`), text });
    },
  });
}

/** Booking, cancelling and checking in, each as a button's `{ busy, onPress }`. */
export function useShiftActions(shift, booking) {
  const { t } = useTranslation('shifts');
  const { clock } = useServices();
  const dialog = useDialog();
  const format = useFormat();
  const book = useShiftChange('bookShift', 'book');
  const cancel = useShiftChange('cancelBooking', 'cancelling');
  const checkIn = useShiftChange('checkIn', 'checkIn');
  const request = { params: { id: booking?.id } };
  const isFinal = () => Boolean(cancelBlocker(shift, clock.now()));

  const ask = (words, tone) =>
    dialog.confirm({
      tone,
      title: t(`${words}.question`),
      text: t(`${words}.text`),
      confirmLabel: t(`${words}.yes`),
      cancelLabel: t(`${words}.no`),
    });

  async function onBook() {
    if (!isFinal() || (await ask('book', 'warning'))) book.mutate({ body: { shiftId: shift.id } });
  }

  async function onCancel() {
    if (isFinal()) {
      const text = t('cancelling.tooLate', { time: format.dateTime(cancelDeadline(shift), clock.now()) });
      dialog.alert({ tone: 'warning', icon: 'lock-closed', title: t('cancelling.refused'), text });
    } else if (await ask('cancelling', 'danger')) cancel.mutate(request);
  }

  return {
    book: { busy: book.isPending, onPress: onBook },
    cancel: { busy: cancel.isPending, onPress: onCancel },
    checkIn: { busy: checkIn.isPending, onPress: () => checkIn.mutate(request) },
  };
}
