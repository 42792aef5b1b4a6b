export { SquareScreen as default } from '../../../features/square/square-screen';
