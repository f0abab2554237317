export {OptionSheet, type OptionSheetProps} from './OptionSheet';
