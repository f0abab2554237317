export {ScreenDimmer} from './ScreenDimmer';
