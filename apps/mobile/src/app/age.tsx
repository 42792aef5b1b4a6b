export { AgeGateScreen as default } from '../features/accounts/age-gate-screen';
