import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/App';
import type { Services } from '@/components/shell/services';
import { deviceServices } from '@/device/services';
import { createMemoryStorage } from '../test/memoryStorage';
import { serializeRecords } from '../test/serializeRecords';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserSharing } from './browserSharing';
import { generateDemoRecords } from './sampleData';

const services: Services = {
  ...deviceServices,
  ...(Platform.OS === 'web' && { sharing: browserSharing, DatePicker: BrowserDatePicker }),
  ...(process.env.EXPO_PUBLIC_DEMO === '1' && {
    storage: createMemoryStorage(serializeRecords(generateDemoRecords(new Date()))),
  }),
};

function DevApp() {
  return <App services={services} />;
}

registerRootComponent(DevApp);
