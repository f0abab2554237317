export {ScreenHeader} from './ScreenHeader';
