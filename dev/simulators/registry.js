// One line a simulator. Each takes { server, ops, platform, isOn }, gives its stop, and has a switch on the dev panel.
export { orderFeed } from './orderFeed.js';
export { simulatedFleet } from './fleet.js';
export { supportAgent } from './supportAgent.js';
