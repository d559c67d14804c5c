import { requiredDocuments } from '@sekka/core/rules/accounts/documents.js';
import { screen } from '@testing-library/react-native';
import { refusal } from '../../../test/doubles/memoryServer.js';
import { aCaptain } from '../../../test/doubles/records.js';
import { renderApp, tap } from '../../../test/doubles/renderApp.js';

const NONE = {
  id: null,
  captainId: aCaptain().id,
  fileKey: null,
  status: 'missing',
  rejectReason: null,
  uploadedAt: null,
};

const openDocuments = () =>
  renderApp({
    captain: { status: 'pending_docs' },
    handlers: {
      listDocuments: { items: requiredDocuments('motorbike').map((kind) => ({ ...NONE, kind })), nextCursor: null },
      uploadPhoto: { fileKey: 'photo.jpg' },
      putDocument: ({ params, body }) => ({ ...NONE, ...params, ...body, status: 'uploaded' }),
    },
  });

async function killedBehindCamera(pendingPhoto) {
  const { phone, restart } = await openDocuments();
  phone.adapters.camera.capture = () => new Promise(() => {});
  await tap(/ID, back/);
  phone.pendingPhoto = pendingPhoto;
  return restart();
}

test('killed behind the camera, the app reopens on the recovered photo of the same document', async () => {
  const { server, phone } = await killedBehindCamera({ uri: 'file:///cache/back.jpg' });
  await tap('Use this photo');
  expect(await screen.findByText('3 photos to go')).toBeOnTheScreen();
  expect(server.callsTo('putDocument').map(({ params }) => params.kind)).toEqual(['id_back']);
  expect(phone.files.size).toBe(0);
});

test('killed behind the camera with the photo lost, the app says so and offers a retake', async () => {
  await killedBehindCamera(null);
  expect(await screen.findByText(/closed before the photo was saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /ID, back/ })).toBeEnabled();
});

test("a refused photo shows the server's reason, and holds the application back", async () => {
  const { server } = await openDocuments();
  server.on('uploadPhoto', () => Promise.reject(refusal('not_an_image')));
  await tap(/ID, front/);
  await tap('Use this photo');
  expect(await screen.findByText('A photo has not been uploaded yet')).toBeOnTheScreen();
  await tap(/ID, front/);
  expect(screen.getByText(/not a JPEG, PNG or WebP/)).toBeOnTheScreen();
});
