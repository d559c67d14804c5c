import { screen } from '@testing-library/react-native';
import { Button } from '../../components/ui/index.js';
import { lostReply } from '../../../test/doubles/memoryServer.js';
import { happen, renderApp, tap, wait } from '../../../test/doubles/renderApp.js';
import { useDocumentPhoto } from './useDocumentPhoto.js';

function Controls() {
  const photo = useDocumentPhoto('id_front');
  const buttonFor = (name) => <Button key={name} label={name} onPress={() => photo[name]()} />;
  return (photo.draft ? ['upload', 'discard'] : ['take']).map(buttonFor);
}

async function uploadWhereOnlyPhotosFail() {
  const app = await renderApp({ ui: <Controls /> });
  app.server.on('uploadPhoto', () => {
    // Something else is heard from the server straight afterwards.
    setTimeout(() => app.server.change({}), 50);
    throw lostReply();
  });
  await tap('take');
  await tap('upload');
  return { ...app, uploads: () => app.server.callsTo('uploadPhoto').length };
}

test('with only the upload failing, a document is tried five times and then waits for the captain', async () => {
  const { uploads, phone } = await uploadWhereOnlyPhotosFail();
  for (let second = 0; second < 60; second += 1) await wait(1000);
  expect(uploads()).toBe(5);
  expect(phone.files.size).toBe(1);
});

test('deleting the photo ends its retries', async () => {
  const { uploads, phone, setSignal } = await uploadWhereOnlyPhotosFail();
  await tap('discard');
  await wait(60_000);
  await happen(() => setSignal(false));
  await happen(() => setSignal(true));
  expect([uploads(), phone.files.size]).toEqual([1, 0]);
  expect(screen.getByRole('button', { name: 'take' })).toBeOnTheScreen();
});
