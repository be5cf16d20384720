import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppFrame } from '@/components/shell/AppFrame';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { LoadFailure } from '@/components/shell/LoadFailure';
import { StorageBanners } from '@/components/shell/StorageBanners';
import { useLog } from '@/state/LogProvider';
import { colors, fonts } from '@/theme';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashScreen };

const FONT_FILES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  ...Ionicons.font,
};

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, border: colors.hairline },
};

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const loadStatus = useLog((state) => state.loadStatus);
  const hasAthlete = useLog((state) => state.athletes.length > 0);
  const isLoading = loadStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <AppFrame>
        <StorageBanners />
        {loadStatus === 'ready' ? (
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={hasAthlete}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="tests/new" />
              <Stack.Screen name="tests/[testId]/index" />
              <Stack.Screen name="tests/[testId]/details" />
              <Stack.Screen name="tests/[testId]/step" options={{ animation: 'none' }} />
              <Stack.Screen name="tests/[testId]/override" />
              <Stack.Screen name="athletes/new" />
              <Stack.Screen name="athletes/[athleteId]" />
              <Stack.Screen name="export" />
            </Stack.Protected>
            <Stack.Protected guard={!hasAthlete}>
              <Stack.Screen name="onboarding" />
            </Stack.Protected>
          </Stack>
        ) : (
          <LoadFailure status={loadStatus} />
        )}
      </AppFrame>
    </ThemeProvider>
  );
}
