import { registerRootComponent } from 'expo';
import { App } from './App';
import { deviceServices } from './device/services';

function ReleaseApp() {
  return <App services={deviceServices} />;
}

registerRootComponent(ReleaseApp);
