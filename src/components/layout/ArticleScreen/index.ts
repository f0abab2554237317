export {ArticleScreen, type ArticleSection} from './ArticleScreen';
