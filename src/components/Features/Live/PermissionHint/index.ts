export {PermissionHint, SETTINGS_HINT} from './PermissionHint';
