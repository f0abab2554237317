import {browserLocalPersistence} from 'firebase/auth';
import {createHashRouter} from 'react-router';
import {RouterProvider} from 'react-router/dom';
import {z} from 'zod/v3';
import {renderPage} from './renderPage';
import {routes} from './routes';
import {SignInGuard} from './screens/Account/SignInGuard';
import {type AuthFactory, createConnection} from './services/connection';
import {formErrorMap} from './services/formErrors';

export function startAdmin(createAuth: AuthFactory): void {
  z.setErrorMap(formErrorMap);
  renderPage(
    createConnection(createAuth, {
      persistence: browserLocalPersistence,
      basePath: '/admin/api',
    }),
    <SignInGuard>
      <RouterProvider router={createHashRouter(routes)} />
    </SignInGuard>,
  );
}
