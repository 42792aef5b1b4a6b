export { HiddenLettersScreen as default } from '../../../features/safety/hidden-letters-screen';
