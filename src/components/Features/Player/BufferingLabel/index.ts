export {BufferingLabel} from './BufferingLabel';
