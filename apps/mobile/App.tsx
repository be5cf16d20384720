import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { ServicesContext, type Services } from '@/components/shell/services';
import { LogProvider } from '@/state/LogProvider';
import { colors } from '@/theme';

void SplashScreen.preventAutoHideAsync();
void SystemUI.setBackgroundColorAsync(colors.background);

const routes = require.context('./app');

/** The log lives above the router, so a screen that throws loses no unsaved edit. */
export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <LogProvider storage={services.storage} sharing={services.sharing}>
        <ExpoRoot context={routes} />
      </LogProvider>
    </ServicesContext>
  );
}
