import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { AppThemeProvider } from './src/features/shell/components/AppThemeProvider';
import { RenderErrorBoundary } from './src/features/shell/components/RenderErrorBoundary';
import { StartupBoundary } from './src/features/shell/components/StartupBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesContext } from './src/services/ServicesContext';
import { createStore } from './src/store/createStore';

export function App({ services, initialNavigationState }) {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <AppThemeProvider>
              <RenderErrorBoundary>
                <StartupBoundary>
                  <RootNavigator initialState={initialNavigationState} />
                </StartupBoundary>
              </RenderErrorBoundary>
            </AppThemeProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
