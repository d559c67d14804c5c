import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';
import { usePermission } from '../../hooks/usePermission.js';
import { Banner } from '../ui/index.js';

/** Says why the position is not being shared as it should, and how to mend it. Otherwise it draws nothing. */
export function LocationProblem() {
  const { t } = useTranslation('home');
  const { location } = useServices();
  const ask = usePermission();
  const problem = useStore(location.store, (state) => state.problem);
  if (!problem) return null;

  async function mend() {
    if (await ask('location')) location.recheck();
  }

  return (
    <Banner
      tone="warning"
      icon="location"
      title={t(`location.${problem}.title`)}
      text={t(`location.${problem}.text`)}
      action={{ label: t([`location.${problem}.action`, 'retry']), onPress: mend }}
    />
  );
}
