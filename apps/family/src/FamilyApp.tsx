import { resolveLocale } from '@kinbell/domain';
import {
  createTheme,
  LocaleContext,
  PHONE_METRICS,
  StartupScreen,
  ThemeContext,
  useAppFonts,
  useLocale,
} from '@kinbell/ui';
import { type ReactElement, useMemo, useSyncExternalStore } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { selectAccount } from './account/accountSlice';
import { CallModal } from './calls/CallModal';
import type { FamilyAdapters } from './native/familyAdapters';
import { FamilyNavigator } from './navigation/FamilyNavigator';
import type { FamilyHost, FamilyRuntime } from './runtime/familyHost';
import { RuntimeContext, useFamilySelector } from './state/hooks';

interface FamilyAppProps {
  adapters: FamilyAdapters;
  host: FamilyHost;
}

export function FamilyApp({ adapters, host }: FamilyAppProps): ReactElement {
  const state = useSyncExternalStore(host.subscribe, host.getState);
  const areFontsReady = useAppFonts();
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => createTheme(isDark, PHONE_METRICS), [isDark]);

  return (
    <SafeAreaProvider>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ThemeContext value={theme}>
        <LocaleContext value={resolveLocale('device', adapters.systemSettings.getLanguageTag())}>
          {state.status === 'ready' && areFontsReady ? (
            <Provider store={state.runtime.core.store}>
              <RunningApp runtime={state.runtime} />
            </Provider>
          ) : (
            <StartupScreen hasFailed={state.status === 'failed'} />
          )}
        </LocaleContext>
      </ThemeContext>
    </SafeAreaProvider>
  );
}

function RunningApp({ runtime }: { runtime: FamilyRuntime }): ReactElement {
  const systemLocale = useLocale();
  const account = useFamilySelector(selectAccount);
  return (
    <RuntimeContext value={runtime}>
      <LocaleContext value={account?.locale ?? systemLocale}>
        <FamilyNavigator />
        {runtime.services && <CallModal />}
      </LocaleContext>
    </RuntimeContext>
  );
}
