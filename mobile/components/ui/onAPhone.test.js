import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { happen, renderApp, tap } from '../../../test/doubles/renderApp.js';
import { useDialog } from '../../context/DialogContext.js';
import { ConnectionFrame } from '../shell/ConnectionFrame.js';
import { Button, Field, Money, Screen, Sheet, Text } from './index.js';

afterEach(() => jest.restoreAllMocks());

test('a currency leaves the height of its line to the figure', async () => {
  await renderApp({ ui: <Money variant="display" egp={40} /> });
  const lineHeightOf = (text) => StyleSheet.flatten(screen.getByText(text).props.style).lineHeight;
  expect(lineHeightOf('40 EGP')).toBeGreaterThan(32);
  expect(lineHeightOf('EGP')).toBeUndefined();
});

test('Arabic is laid out from the right although isRTL stays false', async () => {
  const { services } = await renderApp({ ui: <Screen /> });
  await happen(() => services.preferences.choose({ language: 'ar' }));
  expect(screen.UNSAFE_getByProps({ dir: 'rtl' }).props.style.direction).toBe('rtl');
});

test('on Android a mark makes an Arabic address that starts with Latin letters read from the right', async () => {
  const address = 'B12 عمارة، شارع التسعين';
  const { services } = await renderApp({ ui: <Text>{address}</Text> });
  await happen(() => services.preferences.choose({ language: 'ar' }));
  expect(screen.getByText(Platform.OS === 'android' ? `\u200f${address}` : address)).toBeOnTheScreen();
});

test('a phone number is typed from left to right in Arabic', async () => {
  const { services } = await renderApp({ ui: <Field ltr label="Phone" value="010 1234 5678" /> });
  await happen(() => services.preferences.choose({ language: 'ar' }));
  expect(screen.getByLabelText('Phone')).toHaveStyle({ textAlign: 'left', writingDirection: 'ltr' });
});

test('a page that the banner has pushed down still clears the keyboard', async () => {
  await renderApp({
    ui: (
      <ConnectionFrame>
        <Screen />
      </ConnectionFrame>
    ),
  });
  const layout = { x: 0, y: 84, width: 360, height: 676 };
  fireEvent(screen.UNSAFE_getByType(Screen), 'layout', { nativeEvent: { layout } });
  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(84);
});

test('on iOS a sheet and its dialog present no view controller', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onAnswer = jest.fn();
  function Asking() {
    const dialog = useDialog();
    return (
      <Sheet
        title="A sheet"
        footer={<Button label="Ask" onPress={() => dialog.confirm({ title: 'Sure?' }).then(onAnswer)} />}
      />
    );
  }
  await renderApp({ ui: <Asking /> });
  await tap('Ask');
  expect(screen.getByText('Sure?')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  await tap('Confirm');
  expect(onAnswer).toHaveBeenCalledWith(true);
});
