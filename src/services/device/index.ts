import type { DeviceServices } from '../types';
import { clipboard } from './clipboard';
import { dialer } from './dialer';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { network } from './network';
import { splashScreen } from './splashScreen';
import { storage } from './storage';
import { tokenStore } from './tokenStore';

export const deviceServices: DeviceServices = {
  clipboard,
  dialer,
  documentPicker,
  haptics,
  keepAwake,
  network,
  splashScreen,
  storage,
  tokenStore,
};
