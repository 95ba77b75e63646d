import { type ReactNode, useEffect } from 'react';
import { ToastHost } from '../components/Toast';
import { FormatterProvider } from '../providers/formatter';
import { useSetting } from '../providers/selectors';
import { useServices } from '../providers/services';
import { useStores } from '../providers/stores';
import { ThemeProvider } from '../providers/theme';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { startAppTasks } from './startAppTasks';

export function LaunchedApp(): ReactNode {
  const services = useServices();
  const stores = useStores();
  const appearance = useSetting('appearance');

  useEffect(() => startAppTasks(services, stores), [services, stores]);

  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary>
        <FormatterProvider>
          <RootNavigator />
        </FormatterProvider>
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}
