import { createContext, useContext } from 'react';

export const LinkContext = createContext(null);

/** Gives `open({ to, id })` for a notification's link. It returns false if no screen takes that topic just now. */
export const useOpenLink = () => useContext(LinkContext);
