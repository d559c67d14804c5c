import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { createEmitter } from '@sekka/core/client/emitter.js';
import pLimit from 'p-limit';
import { PermissionsAndroid, Platform } from 'react-native';
import { storage } from './storage.js';

const OFFERS = {
  id: 'offers',
  importance: AndroidImportance.HIGH,
  sound: 'offer',
  vibrationPattern: [100, 600, 250, 600, 250, 600],
};
const GENERAL = { id: 'general', importance: AndroidImportance.HIGH, sound: 'default' };

// The expo-location plugin makes this drawable from assets/images/notification_icon.png.
const SMALL_ICON = 'location_foreground_service_icon';
const LAST_REFUSAL = 'notifications.lastRefusal';

// On Android, Notifee reads titles and bodies as HTML.
const asPlainText = (text) =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>') : text;

function toNotification({ id, title, body, link = null, offer, timeoutMs }) {
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: { message: JSON.stringify({ id, title, body, link }) },
    android: {
      channelId: (offer ? OFFERS : GENERAL).id,
      smallIcon: SMALL_ICON,
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) } }),
      ...(timeoutMs > 0 && { timeoutAfter: Math.ceil(timeoutMs) }),
      // The sound repeats until the notification goes, which the timeout ensures even if the app is killed.
      ...(offer && timeoutMs > 0 && { loopSound: true, lightUpScreen: true }),
    },
    ios: { sound: offer ? 'offer.wav' : 'default' },
  };
}

// This kind of alarm wakes a sleeping phone, within some minutes of its time, and needs no permission.
const triggerOf = ({ inMs }) => ({
  type: TriggerType.TIMESTAMP,
  timestamp: Date.now() + inMs,
  alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
});

const messageOf = (notification) => JSON.parse(notification.data.message);

/** The PushChannel, on local notifications. Create it as the bundle loads, as Notifee asks of its background handler. */
export function createPush() {
  const shown = createEmitter();
  const openListeners = new Set();
  const inTurn = pLimit(1);
  let channelsReady;
  let unheardTap = null;
  let lastTappedId = null;

  function tap(notification) {
    lastTappedId = notification.id;
    const message = messageOf(notification);
    if (openListeners.size === 0) unheardTap = message;
    openListeners.forEach((listener) => listener(message));
  }

  async function onEvent({ type, detail: { notification } }) {
    if (type === EventType.PRESS) tap(notification);
    if (type === EventType.DELIVERED) shown.emit(messageOf(notification));
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  // iOS reports the tap that launched the app as an event. Android may or may not.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then((launch) => {
      if (launch && launch.notification.id !== lastTappedId) tap(launch.notification);
    });
  }

  return {
    async register({ offerChannelName, generalChannelName }) {
      channelsReady = notifee.createChannels([
        { ...OFFERS, name: offerChannelName },
        { ...GENERAL, name: generalChannelName },
      ]);
      await channelsReady;
    },

    onMessage: shown.on,

    onOpen(listener) {
      openListeners.add(listener);
      if (unheardTap) listener(unheardTap);
      unheardTap = null;
      return () => void openListeners.delete(listener);
    },

    async show(message) {
      // Android drops a notification whose channel does not exist yet.
      await channelsReady;
      await notifee.displayNotification(toNotification(message));
    },

    dismiss: (id) => notifee.cancelNotification(id),

    /** Has the system show each message after its `inMs`, in place of all that were scheduled before. */
    schedule: (messages) =>
      inTurn(async () => {
        await channelsReady;
        await notifee.cancelTriggerNotifications();
        for (const message of messages)
          await notifee.createTriggerNotification(toNotification(message), triggerOf(message));
      }),

    /** Whether the captain has left Android's offer channel loud. Android 7 has no channels. */
    async offersRing() {
      await channelsReady;
      const channel = await notifee.getChannel(OFFERS.id);
      return !channel || (!channel.blocked && channel.importance >= AndroidImportance.DEFAULT);
    },

    openOfferSettings: () => notifee.openNotificationSettings(OFFERS.id),
  };
}

// Before Android 13 there is no prompt: notifications are on until they are switched off in the settings.
const hasAndroidPrompt = () => Platform.OS === 'android' && Platform.Version >= 33;

export const notificationPermission = {
  async status() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    // Android says "denied" before it has ever asked, so its last answer is kept here.
    return hasAndroidPrompt() ? ((await storage.getItem(LAST_REFUSAL)) ?? 'undetermined') : 'blocked';
  },

  async request() {
    if (hasAndroidPrompt()) {
      const { PERMISSIONS, RESULTS } = PermissionsAndroid;
      const answer = await PermissionsAndroid.request(PERMISSIONS.POST_NOTIFICATIONS);
      await storage.setItem(LAST_REFUSAL, answer === RESULTS.NEVER_ASK_AGAIN ? 'blocked' : 'denied');
    } else {
      await notifee.requestPermission();
    }
    return notificationPermission.status();
  },
};
