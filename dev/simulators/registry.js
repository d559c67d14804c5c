// Each simulator has one line here, and a switch on the dev panel. It takes { server, ops, platform, isOn } and gives a
// function that stops it.
export { orderFeed } from './orderFeed.js';
export { simulatedFleet } from './fleet.js';
export { supportAgent } from './supportAgent.js';
