export {AccessibleSlider} from './AccessibleSlider';
