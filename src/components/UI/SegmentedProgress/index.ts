export {SegmentedProgress} from './SegmentedProgress';
