import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import '../../test/doubles/nativeSide.js';
import { direction } from './direction.js';
import { storage } from './storage.js';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(async () => {
  reloadAppAsync.mockReset();
  Object.assign(I18nManager, { isRTL: false, allowRTL: jest.fn(), forceRTL: jest.fn() });
  await storage.clear();
});

test('reloads once for each change of direction', async () => {
  reloadAppAsync.mockImplementation(() => ([I18nManager.isRTL] = I18nManager.forceRTL.mock.lastCall));
  for (const isRtl of [false, true, true, false, false, true, true]) await direction.apply(isRtl);
  expect(reloadAppAsync).toHaveBeenCalledTimes(3);
});

test('reloads only once on a phone where isRTL stays false', async () => {
  for (const isRtl of [true, true, true]) await direction.apply(isRtl);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('English is not mirrored on a phone that is set to Arabic', async () => {
  I18nManager.isRTL = true;
  await direction.apply(false);
  expect(I18nManager.allowRTL).toHaveBeenCalledWith(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
