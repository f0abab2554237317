export {ProfileLoading} from './ProfileLoading';
