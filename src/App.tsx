import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DueTimerAlert } from './components/lifecycle/DueTimerAlert';
import { KeepAwakeLock } from './components/lifecycle/KeepAwakeLock';
import { LaunchGate } from './components/lifecycle/LaunchGate';
import { PatientWatcher } from './components/lifecycle/PatientWatcher';
import { PhoneBookSync } from './components/lifecycle/PhoneBookSync';
import { StorageFlusher } from './components/lifecycle/StorageFlusher';
import { ToastTimer } from './components/lifecycle/ToastTimer';
import { AppNavigator } from './routes/AppNavigator';
import { ErrorFallbackScreen } from './screens/ErrorFallback/ErrorFallbackScreen';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { createAppStore } from './shared/redux/store';
import { darkTheme, lightTheme } from './styles/theme';

interface Props {
  services: Services;
}

export const AppProviders = ({
  services,
  children,
}: Props & { children: ReactNode }) => {
  const [{ store, persistor }] = useState(() => createAppStore(services));
  const isDark = useColorScheme() === 'dark';
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <PaperProvider theme={isDark ? darkTheme : lightTheme}>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <StorageFlusher persistor={persistor} />
              {children}
            </PaperProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
};

export const App = ({ services }: Props) => (
  <AppProviders services={services}>
    <LaunchGate>
      <ErrorBoundary FallbackComponent={ErrorFallbackScreen}>
        <PatientWatcher />
        <DueTimerAlert />
        <KeepAwakeLock />
        <PhoneBookSync />
        <ToastTimer />
        <AppNavigator />
      </ErrorBoundary>
    </LaunchGate>
  </AppProviders>
);
