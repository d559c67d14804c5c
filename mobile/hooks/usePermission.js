import { useServices } from '../context/ServicesContext.js';

/** `const granted = await ask('camera')`. Ask from a screen: iOS cannot show the explanation over an open sheet. */
export const usePermission = () => useServices().permissions.ask;
