export { ProfileSetupScreen as default } from '../features/members/profile-setup-screen';
