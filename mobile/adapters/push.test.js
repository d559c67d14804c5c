import { isAndroid, notifeeModule, sendNotifeeEvent } from '../../test/doubles/nativeSide.js';
import { createPush } from './push.js';

const { AlarmType, EventType } = jest.requireActual('@notifee/react-native');

const CHANNEL_NAMES = { offerChannelName: 'Order offers', generalChannelName: 'Updates' };
const message = { id: 'n1', title: 'Paid', body: 'Your transfer arrived', link: { to: 'wallet' } };

const settle = () => jest.advanceTimersByTimeAsync(0);

async function show(push, changes) {
  await push.show({ ...message, ...changes });
  return notifeeModule.displayNotification.mock.lastCall[0];
}

test('an offer has its own sound, and rings until it expires', async () => {
  const push = createPush();
  await push.register(CHANNEL_NAMES);
  const { android, ios } = await show(push, { offer: true, timeoutMs: 29_500.4 });

  if (isAndroid) {
    const channel = notifeeModule.createChannels.mock.lastCall[0].find(({ id }) => id === android.channelId);
    expect(channel).toMatchObject({ name: 'Order offers', sound: 'offer', importance: 4 });
    expect(android).toMatchObject({
      timeoutAfter: 29_501,
      loopSound: true,
      lightUpScreen: true,
      pressAction: { launchActivity: 'default' },
    });
  } else {
    expect(ios.sound).toBe('offer.wav');
  }
});

test('Notifee accepts a message with no body, no link and no time left', async () => {
  expect(await show(createPush(), { id: 'bare', body: '', link: undefined, timeoutMs: -5 })).toMatchObject({
    id: 'bare',
  });
});

test('text that looks like HTML is shown as it was written', async () => {
  const { title } = await show(createPush(), { title: 'Fish & <b>Chips' });
  expect(title).toBe(isAndroid ? 'Fish &amp; &lt;b>Chips' : 'Fish & <b>Chips');
});

test('delivery and a tap each give the message back, until the listener leaves', async () => {
  const [push, delivered, opened] = [createPush(), jest.fn(), jest.fn()];
  push.onMessage(delivered);
  const stop = push.onOpen(opened);
  const notification = await show(push);

  sendNotifeeEvent(EventType.DELIVERED, notification);
  sendNotifeeEvent(EventType.PRESS, notification);
  stop();
  sendNotifeeEvent(EventType.PRESS, notification);

  expect(delivered.mock.calls).toEqual([[message]]);
  expect(opened.mock.calls).toEqual([[message]]);
});

test.each(isAndroid ? [true, false] : [true])(
  'the tap that launched the app reaches a later listener once (reported as an event: %s)',
  async (isEvent) => {
    const notification = await show(createPush());
    notifeeModule.getInitialNotification.mockResolvedValueOnce({ notification });
    const [push, opened] = [createPush(), jest.fn()];
    if (isEvent) sendNotifeeEvent(EventType.PRESS, notification);
    await settle();

    push.onOpen(opened)();
    push.onOpen(opened);
    expect(opened.mock.calls).toEqual([[message]]);
  },
);

test('scheduled messages replace the earlier ones, and need no exact alarm', async () => {
  await createPush().schedule([{ ...message, inMs: 60_000 }]);
  const [notification, trigger] = notifeeModule.createTriggerNotification.mock.lastCall;
  expect(notifeeModule.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  expect(notification.id).toBe(message.id);
  expect(trigger).toMatchObject({
    timestamp: Date.now() + 60_000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test.each([
  [{ blocked: false, importance: 4 }, true],
  [{ blocked: false, importance: 2 }, !isAndroid],
  [{ blocked: true, importance: 0 }, !isAndroid],
])('reads whether the offer channel %j rings', async (channel, rings) => {
  notifeeModule.getChannel.mockResolvedValue(channel);
  expect(await createPush().offersRing()).toBe(rings);
});
