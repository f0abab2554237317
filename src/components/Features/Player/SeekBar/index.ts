export {SeekBar} from './SeekBar';
