import {firestore, restoreSeed} from '../../support';

afterAll(async () => {
  await restoreSeed();
  await firestore.terminate();
});
