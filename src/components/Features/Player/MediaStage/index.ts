export {MediaStage} from './MediaStage';
