import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ServicesContext} from './src/context/ServicesContext';
import {StoreProvider} from './src/context/StoreProvider';
import {RootNavigator} from './src/navigation/RootNavigator';
import {ErrorFallback} from './src/screen/Main/ErrorFallback';
import type {Services} from './src/services/createServices';
import {gradients} from './src/theme/tokens';

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: gradients.day[0]},
});

export function App({services}: {services: Services}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StoreProvider>
              <ErrorBoundary FallbackComponent={ErrorFallback}>
                <RootNavigator />
              </ErrorBoundary>
            </StoreProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
