import { useTranslation } from 'react-i18next';
import { useDialog, useToast } from '../../context/DialogContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useLiveBookings } from '../shifts/useBookings.js';
import { useApiMutation } from '../useApiMutation.js';

/** `change(area)` moves the captain there, or says why not. `pendingId` is the area that is being asked for. */
export function useChangeArea(onChanged) {
  const { t } = useTranslation('areas');
  const { clock, queries } = useServices();
  const format = useFormat();
  const dialog = useDialog();
  const toast = useToast();
  const bookings = useLiveBookings().data?.items ?? [];
  const update = useApiMutation('updateMe', {
    onError({ code, message }) {
      if (code === 'area_closed') queries.refresh(['listAreas']);
      dialog.alert({ tone: 'warning', icon: 'location', title: t('notChanged'), text: message });
    },
  });

  /** A booking stays in its own area, where the captain must be again to check in. */
  function confirmLeavingBookings({ id }) {
    const left = bookings.filter(({ status, shift }) => status === 'booked' && shift.areaId !== id);
    if (!left.length || bookings.some(({ status }) => status === 'checked_in')) return true;
    return dialog.confirm({
      tone: 'warning',
      icon: 'calendar',
      title: t('booked.title'),
      text: t('booked.text', { start: format.dateTime(left[0].shift.start, clock.now()) }),
      confirmLabel: t('booked.yes'),
      cancelLabel: t('booked.no'),
    });
  }

  async function change(area) {
    if (update.isPending || !(await confirmLeavingBookings(area))) return;
    function onSuccess() {
      toast(t('changed', { area: format.localized(area) }));
      onChanged();
    }
    update.mutate({ body: { areaId: area.id } }, { onSuccess });
  }

  return { change, pendingId: update.isPending ? update.variables.body.areaId : null };
}
