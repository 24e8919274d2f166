import { useState, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AuthStoreContext } from '../features/auth/auth-context';
import { createAuthStore } from '../features/auth/auth-store';
import { InboxProvider } from '../features/script-import/InboxProvider';
import type { AppServices } from '../services/app-services';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../ui/theme';
import { ErrorBoundary } from './ErrorBoundary';
import { ServicesContext, useServices } from './services-context';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

function AppContent(): ReactElement {
  const services = useServices();
  const [authStore] = useState(() => createAuthStore(services));
  const credentials = useStore(authStore, (state) => state.credentials);

  return (
    <AuthStoreContext value={authStore}>
      <InboxProvider>
        {/* The key discards all screens and stores when the account changes. */}
        <ThemedNavigationContainer key={credentials?.user.id}>
          {credentials ? <SignedInApp userId={credentials.user.id} token={credentials.token} /> : <SignedOutApp />}
        </ThemedNavigationContainer>
      </InboxProvider>
    </AuthStoreContext>
  );
}

export function App({ services }: { services: AppServices }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary>
              <AppContent />
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </ServicesContext>
  );
}
