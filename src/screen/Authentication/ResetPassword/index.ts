export {ResetPassword} from './ResetPassword';
