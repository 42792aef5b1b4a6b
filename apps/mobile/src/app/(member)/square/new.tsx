export { PostComposerScreen as default } from '../../../features/square/post-composer-screen';
