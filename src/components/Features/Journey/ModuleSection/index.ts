export {ModuleSection} from './ModuleSection';
