export {CreateAccount} from './CreateAccount';
