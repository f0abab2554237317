export {ScreenFooter} from './ScreenFooter';
