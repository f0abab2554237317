import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import {ErrorBoundary} from 'react-error-boundary';
import {RenderFailure} from './components/RenderFailure';
import {ConnectionContext} from './hooks/useConnection';
import type {Connection} from './services/connection';
import {isTransientError} from './services/requestErrors';
import {applyThemeTokens} from './styles/theme';
import './styles/index.css';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // By default an offline request waits silently; "always" lets it fail with a message.
      queries: {
        networkMode: 'always',
        // Nothing is cached between screens, so a form never starts from an old copy.
        gcTime: 0,
        retry: (failureCount, error) =>
          failureCount < 1 && isTransientError(error),
      },
      mutations: {networkMode: 'always'},
    },
  });
}

export function renderPage(connection: Connection, content: ReactNode): void {
  applyThemeTokens(document.documentElement);
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <ErrorBoundary fallback={<RenderFailure />}>
      <ConnectionContext value={connection}>
        <QueryClientProvider client={createQueryClient()}>
          {content}
        </QueryClientProvider>
      </ConnectionContext>
    </ErrorBoundary>,
  );
}
