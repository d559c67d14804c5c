import * as registry from './registry.js';

const features = Object.entries(registry);
const gather = (part) => Object.assign({}, ...features.map(([, feature]) => feature[part]));

export const tabs = gather('tabs');
export const screens = gather('screens');
export const links = gather('links');
export const overlays = features.filter(([, { Overlay }]) => Overlay).map(([name, { Overlay }]) => ({ name, Overlay }));
