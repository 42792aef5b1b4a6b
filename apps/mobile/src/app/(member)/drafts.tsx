export { DraftsScreen as default } from '../../features/mailbox/drafts-screen';
