import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './components/app/AppearanceProvider';
import { FeedbackProvider } from './components/app/FeedbackProvider';
import { RecoveryScreen } from './components/app/RecoveryScreen';
import { AppNavigator } from './navigation/AppNavigator';
import { createQueryClient } from './providers/queryClient';
import { ServicesContext } from './providers/services';
import { useStartup } from './providers/useStartup';

/** @param {object} props.services The device's capabilities; see `createDeviceServices`. */
export function App({ services }) {
  const [queryClient] = useState(() => createQueryClient(services.logError));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            <AppContent injectedServices={services} />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ injectedServices }) {
  const { isStarting, services, settings, fault, retryStartup } = useStartup(injectedServices);
  if (isStarting) return null;

  return (
    <ServicesContext value={services}>
      <AppearanceProvider settings={settings}>
        {fault ? (
          <RecoveryScreen fault={fault} onRetry={retryStartup} />
        ) : (
          <ErrorBoundary fallbackRender={renderErrorFallback} onError={services.logError}>
            <FeedbackProvider>
              <AppNavigator />
            </FeedbackProvider>
          </ErrorBoundary>
        )}
      </AppearanceProvider>
    </ServicesContext>
  );
}

function renderErrorFallback({ resetErrorBoundary }) {
  return <RecoveryScreen fault="render" onRetry={resetErrorBoundary} />;
}
