export {SessionRow} from './SessionRow';
