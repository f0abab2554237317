export {ChipGroup} from './ChipGroup';
