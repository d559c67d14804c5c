import { useTranslation } from 'react-i18next';
import { useDialog, useToast } from '../../context/DialogContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useApiMutation } from '../useApiMutation.js';

/** `change(area)` moves the captain there, or says why not. `pendingId` is the area that is being asked for. */
export function useChangeArea(onChanged) {
  const { t } = useTranslation('areas');
  const { queries } = useServices();
  const format = useFormat();
  const dialog = useDialog();
  const toast = useToast();
  const update = useApiMutation('updateMe', {
    onError({ code, message }) {
      if (code === 'area_closed') queries.refresh(['listAreas']);
      dialog.alert({ tone: 'warning', icon: 'location', title: t('notChanged'), text: message });
    },
  });

  function change(area) {
    function onSuccess() {
      toast(t('changed', { area: format.localized(area) }));
      onChanged();
    }
    if (!update.isPending) update.mutate({ body: { areaId: area.id } }, { onSuccess });
  }

  return { change, pendingId: update.isPending ? update.variables.body.areaId : null };
}
