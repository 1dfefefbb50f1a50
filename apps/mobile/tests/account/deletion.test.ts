import { deleteAccount, deleteData } from '../../src/stores/accountActions';
import {
  ana,
  ben,
  getVisibleTexts,
  saveOneOfEachKind,
  signIn,
  startDataLayer,
} from '../data/dataLayer';

test.each([
  ['POST /account/data-deletion', deleteData],
  ['DELETE /account', deleteAccount],
])('a slow %s leaves the next account’s records alone', async (route, runDeletion) => {
  const { api } = await startDataLayer(ana);
  api.on(route, async () => {
    await signIn(ben);
    await saveOneOfEachKind('Lisbon');
    return ana;
  });
  await runDeletion();
  expect(await getVisibleTexts()).toHaveLength(3);
});
