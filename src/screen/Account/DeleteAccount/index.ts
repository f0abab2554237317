export {DeleteAccount} from './DeleteAccount';
