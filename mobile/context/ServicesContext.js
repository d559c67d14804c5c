import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The services of services/registry.js by name, with `adapters` and `i18n`. */
export const useServices = () => useContext(ServicesContext);
