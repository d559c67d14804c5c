import { kmOutside } from '@sekka/core/rules/places/areaShape.js';
import { reachKm } from '@sekka/core/rules/places/travel.js';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormat } from '../../context/FormatContext.js';
import { useOpenLink } from '../../context/LinkContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useConfig, useHasNetwork, useHasOrder } from '../useAppData.js';

/** What is wrong with the phone's location, as `{ icon, title, text, action }`, or null. */
export function useLocationProblem() {
  const { t } = useTranslation('home');
  const { adapters, location, permissions } = useServices();
  const problem = useStore(location.store, (state) => state.problem);
  if (!problem) return null;

  async function mend() {
    if (problem === 'gps_off') await adapters.gps.enable();
    if (await permissions.ask('location')) location.recheck();
  }

  return {
    icon: 'location',
    title: t(`location.${problem}.title`),
    text: t(`location.${problem}.text`),
    action: { label: t([`location.${problem}.action`, 'retry']), onPress: mend },
  };
}

/** The first thing that keeps every offer from an online captain, in the same form, or null. */
export function useObstacle(captain, area) {
  const { t } = useTranslation('home');
  const { location, realtime } = useServices();
  const format = useFormat();
  const openLink = useOpenLink();
  const hasNetwork = useHasNetwork();
  const hasUnsentOrder = useHasOrder();
  const locationProblem = useLocationProblem();
  const isConnected = useStore(realtime.store, (state) => state.connected);
  const reach = reachKm(captain.vehicleType, useConfig());
  const kmTooFar = useStore(location.store, ({ position }) => {
    const km = position && area?.polygon ? kmOutside(area.polygon, position) : 0;
    return km > reach && Math.round(km);
  });

  const obstacle = (name, icon, action) => {
    const values = { area: area && format.localized(area), distance: format.km(Number(kmTooFar)) };
    return { icon, action, title: t(`online.${name}.title`, values), text: t(`online.${name}.text`, values) };
  };
  const changeArea = { label: t('changeArea'), onPress: () => openLink({ to: 'areas' }) };

  if (!hasNetwork) return obstacle('noNetwork', 'cloud-offline');
  if (hasUnsentOrder) return obstacle('uploading', 'cloud-upload');
  if (area?.open === false) return obstacle('areaClosed', 'lock-closed', changeArea);
  if (locationProblem) return locationProblem;
  if (kmTooFar) return obstacle('tooFar', 'map', changeArea);
  return isConnected ? null : obstacle('connecting', 'sync');
}
