export {SignOutSheet} from './SignOutSheet';
