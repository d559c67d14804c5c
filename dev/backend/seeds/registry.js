// Sample content, left out in tests. Each seed takes the services, runs at every start, and adds only what is missing.
export { seedApplicant } from './applicant.js';
export { sampleShifts } from './shifts.js';
export { seedPromotions } from './promotions.js';
export { seedPayInPlaces } from './payIn.js';
