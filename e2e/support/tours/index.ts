// A tour calls `inspectScreen(page, screenName, options)` on each screen or sheet that it visits.
import * as screenTours from './screen-tours';
import * as stateTours from './state-tours';

export { waitUntilSettled } from './wait-until-settled';

export const toursByName = {
  'sign-up': screenTours.visitSignUpScreens,
  discovery: screenTours.visitDiscoveryScreens,
  mailbox: screenTours.visitMailboxScreens,
  composer: screenTours.visitComposerScreens,
  'composer-warning': screenTours.visitComposerWarnings,
  settings: screenTours.visitSettingsScreens,
  empty: stateTours.visitEmptyStates,
  loading: stateTours.visitLoadingStates,
  error: stateTours.visitErrorStates,
  offline: stateTours.visitOfflineStates,
  'sheet-state': stateTours.visitSheetStates,
};
