import { lossIfJoiningAt } from '@sekka/core/rules/shifts/guarantee.js';
import { cancelBlocker, cancelDeadline, hasStarted } from '@sekka/core/rules/shifts/shifts.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { useIsMutating } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDialog, useToast } from '../../context/DialogContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { haptics } from '../../utils/haptics.js';
import { ignore } from '../../utils/ignore.js';
import { useGoOnline } from '../home/useGoOnline.js';
import { useApiMutation } from '../useApiMutation.js';

/** The first fix after going online takes some seconds to reach the server. */
const UNTIL_LOCATED = {
  retry: (failures, { code }) => code === 'check_in_needs_position' && failures < 10,
  retryDelay: 1.5 * SECOND,
};

const CHECKING_IN = { mutationKey: ['checkIn'] };

function whyFinal(shift, now) {
  if (lossIfJoiningAt(shift, now) === 'low_attendance') return 'bonusOnly';
  return hasStarted(shift, now) ? 'started' : 'text';
}

/** Sends one change. Success is a toast, and a refusal a dialog with the server's reason. */
function useShiftChange(routeName, words, options) {
  const { t } = useTranslation('shifts');
  const dialog = useDialog();
  const toast = useToast();
  return useApiMutation(routeName, {
    ...options,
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

/** Checking in, after going online if need be. Every button for it is busy while any one of them is. */
export function useCheckIn(booking) {
  const { availability } = useServices();
  const goOnline = useGoOnline();
  const checkIn = useShiftChange('checkIn', 'checkIn', { ...UNTIL_LOCATED, ...CHECKING_IN });
  const isCheckingIn = useIsMutating(CHECKING_IN) > 0;
  const isOffline = () => availability.store.getState().availability === 'offline';

  // Going online unmounts Home's button and drops its callbacks, so the check-in awaits the promise instead.
  async function onPress() {
    if (isOffline()) await goOnline.mutateAsync().catch(ignore);
    if (!isOffline()) checkIn.mutate({ params: { id: booking.id } });
  }

  return { busy: goOnline.isPending || isCheckingIn, onPress };
}

/** Booking, cancelling and checking in, each as a button's `{ busy, onPress }`. */
export function useShiftActions(shift, booking) {
  const { t } = useTranslation('shifts');
  const { clock } = useServices();
  const dialog = useDialog();
  const format = useFormat();
  const book = useShiftChange('bookShift', 'book');
  const cancel = useShiftChange('cancelBooking', 'cancelling');
  const checkIn = useCheckIn(booking);
  const isFinal = () => Boolean(cancelBlocker(shift, clock.now()));

  const ask = (words, tone, text = 'text') =>
    dialog.confirm({
      tone,
      title: t(`${words}.question`),
      text: t(`${words}.${text}`),
      confirmLabel: t(`${words}.yes`),
      cancelLabel: t(`${words}.no`),
    });

  async function onBook() {
    const isWanted = !isFinal() || (await ask('book', 'warning', whyFinal(shift, clock.now())));
    if (isWanted) book.mutate({ body: { shiftId: shift.id } });
  }

  async function onCancel() {
    if (isFinal()) {
      const text = t('cancelling.tooLate', { time: format.dateTime(cancelDeadline(shift), clock.now()) });
      dialog.alert({ tone: 'warning', icon: 'lock-closed', title: t('cancelling.refused'), text });
    } else if (await ask('cancelling', 'danger')) cancel.mutate({ params: { id: booking.id } });
  }

  return {
    book: { busy: book.isPending, onPress: onBook },
    cancel: { busy: cancel.isPending, onPress: onCancel },
    checkIn,
  };
}
