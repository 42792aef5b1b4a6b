export { BlockedMembersScreen as default } from '../../../features/safety/blocked-members-screen';
