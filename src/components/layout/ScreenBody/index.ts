export {ScreenBody} from './ScreenBody';
export {styles as screenBodyStyles} from './styles';
