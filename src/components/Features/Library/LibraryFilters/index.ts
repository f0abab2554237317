export {LibraryFilters} from './LibraryFilters';
