export {SignInForm} from './SignInForm';
