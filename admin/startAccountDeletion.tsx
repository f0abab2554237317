import {inMemoryPersistence} from 'firebase/auth';
import {renderPage} from './renderPage';
import {AccountDeletion} from './screens/Account/AccountDeletion';
import {type AuthFactory, createConnection} from './services/connection';

export function startAccountDeletion(createAuth: AuthFactory): void {
  renderPage(
    // The page may be opened on a borrowed device, so it stores no credential.
    createConnection(createAuth, {
      persistence: inMemoryPersistence,
      basePath: '/deleteAccount',
    }),
    <AccountDeletion />,
  );
}
