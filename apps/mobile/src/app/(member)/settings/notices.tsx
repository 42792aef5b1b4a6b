export { NoticesScreen as default } from '../../../features/safety/notices-screen';
