import { isUnknown } from '@sekka/core/client/tolerant.js';

/** The stages of a captain's life in the app, each with the screen at the bottom of its stack. */
export const FIRST_SCREEN = {
  signedOut: 'Phone',
  terms: 'Terms',
  profile: 'Profile',
  documents: 'Documents',
  working: 'Tabs',
};

export const SIGNED_OUT = ['signedOut'];
export const WORKING = ['working'];
export const SIGNED_IN = ['terms', 'profile', 'documents', ...WORKING];

/** The first step that a signed-in captain has not finished. */
export function stageOf(captain) {
  if (['approved', 'suspended'].includes(captain.status)) return 'working';
  // A status from a newer server must not send a trained captain back to sign-up. The server decides what they may do.
  if (isUnknown(captain.status) && captain.trainingPassed) return 'working';
  if (captain.termsVersion === null) return 'terms';
  return captain.name && captain.vehicleType && captain.areaId ? 'documents' : 'profile';
}
