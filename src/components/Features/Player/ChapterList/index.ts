export {ChapterList} from './ChapterList';
