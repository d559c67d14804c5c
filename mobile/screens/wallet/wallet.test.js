import { screen } from '@testing-library/react-native';
import { lostReply, refusal } from '../../../test/doubles/memoryServer.js';
import { aCaptain } from '../../../test/doubles/records.js';
import { renderApp, tap } from '../../../test/doubles/renderApp.js';

const WALLET = { balanceEgp: 500, nextPayoutAt: '2020-01-05T04:00:00Z', today: '2020-01-01', todayEarningsEgp: 321 };
const QUOTE = {
  balanceEgp: 500,
  feeEgp: 5,
  amountEgp: 495,
  arrivesOn: '2020-01-02',
  weeklyOn: '2020-01-05',
  destination: { kind: 'instapay', bankName: null, masked: 'ahm••••@instapay' },
  pending: [],
  lastFailure: null,
  refusal: null,
};
const TRANSFER = {
  ...QUOTE,
  id: '0b8f6f0e-6c0b-4a53-9d55-3f1f1c1d7a11',
  captainId: aCaptain().id,
  kind: 'next_day',
  status: 'requested',
  reference: null,
  failureReason: null,
  calledOff: false,
  requestedAt: '2020-01-01T10:00:00Z',
  settledAt: null,
};

async function openNextDaySheet(handlers) {
  const app = await renderApp({ handlers: { getWallet: WALLET, getTransferQuote: QUOTE, ...handlers } });
  await tap('Wallet', 'tab');
  await tap('Request next-day transfer');
  return app;
}

test("Home never shows another day's earnings as today's", async () => {
  await renderApp({ handlers: { getWallet: WALLET } });
  expect(screen.getByRole('button', { name: /Today’s earnings/ })).toHaveTextContent(/–Today’s earnings$/);
});

test('a transfer whose reply was lost is asked for again under the same key', async () => {
  const { server } = await openNextDaySheet({ requestTransfer: () => Promise.reject(lostReply()) });
  expect(screen.queryByText(/Wait and keep/)).toBeNull();
  await tap(/Transfer 495/);
  server.on('requestTransfer', TRANSFER);
  await tap(/Transfer 495/);

  const keys = server.callsTo('requestTransfer').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(screen.getByText('Transfer requested')).toBeOnTheScreen();
});

test('a fee that changed meanwhile is shown, and needs a new tap', async () => {
  const { server } = await openNextDaySheet({ requestTransfer: () => Promise.reject(refusal('quote_changed')) });
  server.on('getTransferQuote', { ...QUOTE, feeEgp: 8, amountEgp: 492 });
  await tap(/Transfer 495/);

  expect(screen.getByText(/has just changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Transfer 492/ })).toBeEnabled();
  expect(server.callsTo('requestTransfer').map(({ body }) => body.quoted.feeEgp)).toEqual([5]);
});
