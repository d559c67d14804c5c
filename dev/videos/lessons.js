// Films the built-in training videos from the real app: npm run videos. It needs ffmpeg.
import { fileURLToPath } from 'node:url';
import { expectTask, ON_THE_WAY, openDelivery } from '../../test/browser/delivering.js';
import { expect, inBothLanguages, test as journey } from '../../test/browser/fixtures.js';
import { holding } from '../../test/browser/signingUp.js';
import { MOBILE_WALLET } from '../../test/support/money.js';
import { deliveredOrder, postOrder } from '../../test/support/orders.js';
import { bookedShift, publishShift } from '../../test/support/shifts.js';
import { CAPTIONS } from './captions.js';
import { createFilm } from './film.js';
import { openCaptioner, PHONE } from './frames.js';

const VIDEOS = new URL('../../server/features/training/videos/', import.meta.url);

const NAMES = { ar: 'أحمد سمير', en: 'Ahmed Samir' };
const ORDERS = {
  ar: { customerName: 'منى سعيد' },
  en: {
    customerName: 'Mona Said',
    storeName: 'Koshary El Hara',
    storeAddress: '12 Abbas El Akkad St',
    dropAddress: '45 Makram Ebeid St, 3rd floor',
    items: [{ name: 'Large koshary', qty: 2 }],
  },
};

const test = journey.extend({
  open: ({ open }, provide) => provide((options) => open({ phone: { position: ON_THE_WAY }, ...options, ...PHONE })),

  /** The video takes the test's name. */
  async filmOf({ windows, language }, provide, info) {
    const drawCaption = await openCaptioner(windows, language);
    const output = fileURLToPath(new URL(`${info.title}.${language}`, VIDEOS));
    await provide((app) => createFilm({ app, drawCaption, output, scratchFile: (name) => info.outputPath(name) }));
  },
});

/** The smallest part of the screen that holds all of these. */
const around = ({ page }, ...parts) => parts.reduce((boxes, has) => boxes.filter({ has }), page.locator('div')).last();

/** Words of the app whose values are not known here. */
const wordsLike = (app, key, value) => app.shown(app.t(key, { [value]: '' }).trim());

inBothLanguages((language) => {
  const words = CAPTIONS[language];
  const order = ORDERS[language];

  test('offers', async ({ server, open, filmOf }) => {
    const app = await open({ as: await server.newCaptain({ name: NAMES[language] }) });
    const film = filmOf(app);
    await film.say(words.goOnline, app.button('home:goOnline'));
    await film.tap(app.button('home:goOnline'));
    await film.say(words.location, around(app, app.text('home:online.looking.title'), app.button('home:goOffline')));

    await film.say(words.takeBreak, app.button('home:break.open'));
    await film.tap(app.button('home:break.open'));
    await film.tap(app.button('home:break.start'));
    await film.say(words.endBreak, app.button('home:break.end'));
    await film.tap(app.button('home:break.end'));
    await expect(app.text('home:online.looking.title')).toBeVisible();
    await expect(app.text('home:break.returned', { count: 14 })).toBeHidden();

    await postOrder(server, order);
    await expect(app.button('offer:accept')).toBeVisible();
    await film.say(words.offer);
    await film.takePoster();
    await film.say(words.offerCash, around(app, app.text('offer:payStore'), app.text('offer:collect')));
    await film.say(words.accept, around(app, app.button('offer:accept'), app.button('offer:decline')));
    await film.tap(app.button('offer:accept'));
    await film.finish();
  });

  test('delivery', async ({ server, open, filmOf }) => {
    const { app } = await openDelivery({ server, open }, 'accepted', { ...order, externalId: 'A-1042' });
    const film = filmOf(app);
    const next = (status) => app.button(`delivery:next.${status}`);
    await film.takePoster();
    await film.say(words.navigate, app.button('delivery:navigate'));
    await film.tap(next('at_store'));
    await expectTask(app, 'at_store');
    await film.say(words.pickup);
    await film.tap(next('picked_up'));
    await expectTask(app, 'picked_up');

    await app.phone.set({ network: false });
    await film.say(words.noSignal, app.text('shell:noInternet').locator('..'));
    await film.tap(next('at_customer'));
    await app.phone.set({ network: true });
    await expect(app.text('outbox:state.waiting').or(app.text('outbox:state.sending'))).toHaveCount(0);

    await film.say(words.noAnswer, app.button('delivery:noAnswer'));
    await film.tap(app.button('delivery:noAnswer'));
    await film.say(
      words.wait,
      around(app, app.text('delivery:wait.title'), app.text('delivery:wait.keepCalling')).locator('..'),
    );

    await film.say(words.dropOff, next('delivered'));
    await film.tap(next('delivered'));
    await film.say(words.confirmCash, app.field('delivery:confirm.delivered.amount').locator('../..'));
    await film.tap(app.button('delivery:confirm.delivered.action'));
    await expect(app.text('delivery:pay.closed')).toBeVisible();
    await film.say(words.paid);
    await film.finish();
  });

  test('money', async ({ server, open, filmOf }) => {
    const captain = await server.newCaptain({ name: NAMES[language] });
    await captain.api.setPayoutMethod({ body: MOBILE_WALLET });
    await deliveredOrder(server, captain, { ...order, cashToCollectEgp: 0 });
    await deliveredOrder(server, captain, order);
    await publishShift(server, { start: '2027-03-02T21:00:00Z' });
    const app = await open({ as: captain });
    const film = filmOf(app);

    await app.tab('shell:tabs.Wallet').click();
    await expect(app.text('wallet:balance')).toBeVisible();
    await film.takePoster();
    await film.say(words.wallet);
    await film.say(words.payout, wordsLike(app, 'wallet:nextPayout', 'day'));
    await film.say(words.cash, holding(app, 'button', 'wallet:rows.cashHeld.title'));

    await film.tap(app.tab('shell:tabs.Shifts'));
    await film.say(words.shift, around(app, app.text('shifts:guarantee'), app.text('shifts:bonus')));
    await film.tap(holding(app, 'button', 'shifts:book.action').last());
    await expect(app.text('shifts:status.booked')).toBeVisible();
    await film.say(words.cancel);

    await bookedShift(server, captain, { start: '2027-03-02T08:00:00Z' });
    await expect(app.text('shifts:book.done')).toBeHidden();
    await film.say(words.checkIn, app.button('shifts:checkIn.action').first());
    await film.tap(app.button('shifts:checkIn.action').first());
    await expect(app.text('shifts:status.checked_in')).toBeVisible();
    await film.say(words.end);
    await film.finish();
  });
});
