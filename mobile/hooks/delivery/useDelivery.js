import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';
import { haptics } from '../../utils/haptics.js';
import { useSave } from '../outbox/useSave.js';

/** `{ order, phase, entries, ticked, offlineAfterOrder }`; services/delivery/index.js describes them. */
export const useDelivery = () => useStore(useServices().delivery.store);

/** Gives `takeStep(step)`, which resolves to whether the step was saved. */
export function useTakeStep() {
  const { delivery } = useServices();
  const save = useSave();
  return async (step) => {
    const isSaved = await save(delivery.takeStep(step));
    if (isSaved) haptics.success();
    return isSaved;
  };
}
