import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/App';
import type { Services } from '@/components/shell/services';
import { deviceServices } from '@/device/services';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserSharing } from './browserSharing';

const services: Services = {
  ...deviceServices,
  ...(Platform.OS === 'web' && { sharing: browserSharing, DatePicker: BrowserDatePicker }),
};

function DevApp() {
  return <App services={services} />;
}

registerRootComponent(DevApp);
