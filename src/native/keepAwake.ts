import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {createKeepAwake} from '../services/device/keepAwake';

export const keepAwake = createKeepAwake(isAwake =>
  isAwake ? activateKeepAwake() : deactivateKeepAwake(),
);
