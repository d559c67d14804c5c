import { useServices } from '../context/ServicesContext.js';

/** `const granted = await ask('camera')`. */
export const usePermission = () => useServices().permissions.ask;
