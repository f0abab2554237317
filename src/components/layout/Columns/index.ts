export {Columns} from './Columns';
