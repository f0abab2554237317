import {createLocalPushGateway} from '../../../dev/functions/localPushGateway';
import {createFunctions} from '../../../functions/createFunctions';
import {auth, firestore, stack} from '../../support';

export const pushGateway = createLocalPushGateway(stack.devServerUrl);

/** The functions on the stack's services, with the given methods of those services replaced. */
export function createTestFunctions(
  overrides: {auth?: object; pushGateway?: object} = {},
) {
  return createFunctions({
    firestore,
    auth: Object.assign(Object.create(auth), overrides.auth),
    pushGateway: {...pushGateway, ...overrides.pushGateway},
  });
}
