import type { Services } from '@/components/shell/services';
import { DeviceDatePicker } from './DatePicker';
import { deviceSharing } from './sharing';
import { deviceStorage } from './storage';

export const deviceServices: Services = {
  storage: deviceStorage,
  sharing: deviceSharing,
  DatePicker: DeviceDatePicker,
};
