export {CaptionLine} from './CaptionLine';
