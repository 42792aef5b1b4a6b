export { SignInLinkScreen as default } from '../../features/accounts/sign-in-link-screen';
