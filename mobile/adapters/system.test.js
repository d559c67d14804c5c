import NetInfo from '@react-native-community/netinfo';
import { createAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Share } from 'react-native';
import { setAppState } from '../../test/doubles/nativeSide.js';
import { appState } from './appState.js';
import { keepAwake } from './keepAwake.js';
import { links } from './links.js';
import { createNetwork } from './network.js';
import { createOfferSound } from './offerSound.js';
import { share } from './share.js';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-keep-awake');

test('a link opens although canOpenURL says no, and a real failure rejects', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  await links.open('tel:+201012345678');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+201012345678');

  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await expect(links.open('geo:30,31')).rejects.toThrow('No activity found');
});

test('the network is probed at our own server, and is not called lost while it is unknown', () => {
  const heard = [];
  createNetwork({ apiUrl: 'https://api.sekka.test' }).onChange((isConnected) => heard.push(isConnected));
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.sekka.test/healthz');

  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const isInternetReachable of [null, true, false, null]) report({ isConnected: true, isInternetReachable });
  report({ isConnected: false, isInternetReachable: null });
  expect(heard).toEqual([true, false, true, false]);
});

test('the app is still on screen under a system prompt', () => {
  const heard = [];
  const stop = appState.onChange((isActive) => heard.push(isActive));
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(setAppState);
  stop();
  setAppState('background');
  expect(heard).toEqual([false, true]);
});

test('the offer sound loops on one player, which stopping takes away', () => {
  const player = { play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  const sound = createOfferSound();
  for (const step of [sound.stop, sound.play, sound.play, sound.stop, sound.stop]) step();

  expect(player.loop).toBe(true);
  for (const once of [createAudioPlayer, player.pause, player.remove, player.release])
    expect(once).toHaveBeenCalledTimes(1);
});

test('letting the screen sleep after the activity has gone is no error', async () => {
  deactivateKeepAwake.mockRejectedValue(new Error('The current activity is no longer available'));
  await expect(keepAwake.off()).resolves.toBeUndefined();
});

test('a new window is kept awake although the library still holds the tag of the old one', async () => {
  // This is what ExpoKeepAwakeManager.kt does.
  const native = { hasTag: true, windowStaysOn: false };
  deactivateKeepAwake.mockImplementation(async () => Object.assign(native, { hasTag: false, windowStaysOn: false }));
  activateKeepAwakeAsync.mockImplementation(async () => {
    if (!native.hasTag) Object.assign(native, { hasTag: true, windowStaysOn: true });
  });
  await keepAwake.on();
  expect(native.windowStaysOn).toBe(true);
});

test('a message goes to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await share('Join me');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Join me' });
});
