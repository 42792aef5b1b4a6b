export { MemberLayout as default } from '../../features/navigation/member-layout';
