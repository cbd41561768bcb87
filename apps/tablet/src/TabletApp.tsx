import { resolveLocale } from '@kinbell/domain';
import { LocaleContext, StartupScreen, useAppFonts } from '@kinbell/ui';
import { type ReactElement, useSyncExternalStore } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { selectLocale, selectSettings, selectTimezone } from './device/deviceSlice';
import { TabletTheme } from './layout/TabletTheme';
import type { TabletAdapters } from './native/tabletAdapters';
import { PairedApp } from './navigation/PairedApp';
import type { TabletHost, TabletRuntime } from './runtime/tabletHost';
import { PairingScreen } from './screens/PairingScreen';
import { RuntimeContext, useTabletSelector } from './state/hooks';

interface TabletAppProps {
  adapters: TabletAdapters;
  host: TabletHost;
}

export function TabletApp({
  adapters: { clock, systemSettings },
  host,
}: TabletAppProps): ReactElement {
  const state = useSyncExternalStore(host.subscribe, host.getState);
  const areFontsReady = useAppFonts();
  return (
    <SafeAreaProvider>
      <StatusBar hidden />
      {state.status === 'ready' && areFontsReady ? (
        <Provider store={state.runtime.core.store}>
          <RunningApp runtime={state.runtime} />
        </Provider>
      ) : (
        <LocaleContext value={resolveLocale('device', systemSettings.getLanguageTag())}>
          <TabletTheme clock={clock} timezone={systemSettings.getTimezone()} textSize="L">
            <StartupScreen hasFailed={state.status === 'failed'} />
          </TabletTheme>
        </LocaleContext>
      )}
    </SafeAreaProvider>
  );
}

function RunningApp({ runtime }: { runtime: TabletRuntime }): ReactElement {
  const locale = useTabletSelector(selectLocale);
  const timezone = useTabletSelector(selectTimezone);
  const { textSize } = useTabletSelector(selectSettings);
  return (
    <RuntimeContext value={runtime}>
      <LocaleContext value={locale}>
        <TabletTheme clock={runtime.core.clock} timezone={timezone} textSize={textSize}>
          {runtime.services ? <PairedApp /> : <PairingScreen />}
        </TabletTheme>
      </LocaleContext>
    </RuntimeContext>
  );
}
