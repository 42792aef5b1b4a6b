export { LetterboxScreen as default } from '../../../features/letterbox/letterbox-screen';
