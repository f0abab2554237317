export {SettingsCard} from './SettingsCard';
