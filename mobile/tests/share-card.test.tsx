import { activate, closeTrade } from '@journal/core';
import { backupOf, plannedTrade, pngWithChunks } from '@journal/core/testing';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Linking, PixelRatio, Platform, Text } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { renderApp } from './support/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const journal = backupOf(plannedTrade().run(activate(), closeTrade({ price: '54', note: 'Done' })));
const CAPTURED = Buffer.from(pngWithChunks('IHDR', 'eXIf', 'IDAT', 'IEND')).toString('base64');
const CLEAN = [...pngWithChunks('IHDR', 'IDAT', 'IEND')];

const card = () => screen.getByTestId('share-card');
const tap = (name) => fireEvent.press(screen.getByRole('button', { name }));
const flip = (toggle) => fireEvent.press(screen.getByTestId(`toggle-${toggle}`));
const hasTemporaryFiles = () => new Directory(Paths.cache, 'outgoing').exists;
const settled = (name) => waitFor(() => expect(screen.getByRole('button', { name })).not.toBeBusy());

let delivered;

beforeEach(async () => {
  delivered = [];
  const receive = async (uri) => void delivered.push({ uri, bytes: [...(await new File(uri).bytes())] });
  shareAsync.mockReset().mockImplementation(receive);
  Asset.create.mockReset().mockImplementation(receive);
  captureRef.mockReset().mockResolvedValue(CAPTURED);
  requestPermissionsAsync.mockReset().mockResolvedValue({ granted: true, canAskAgain: true });
  await renderApp('/share/t1', { journal });
  await screen.findByTestId('share-card');
});

const IMAGE = { uri: expect.stringMatching(/^file:\/\/.*\/trade-AAPL\.png$/), bytes: CLEAN };

test('Share hands the sheet a PNG of the stated size with no metadata, and leaves no file', async () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Portrait, 4:5' }));
  tap('Share');
  await settled('Share');

  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const size = { width: 1080 / scale, height: 1350 / scale };
  expect(captureRef.mock.calls[0][1]).toEqual({ format: 'png', result: 'base64', ...size });
  expect(card()).toHaveStyle({ width: 1080 / PixelRatio.get(), height: 1350 / PixelRatio.get() });
  expect(delivered).toEqual([IMAGE]);
  expect(shareAsync.mock.calls[0][1]).toEqual({ mimeType: 'image/png' });
  expect(screen.queryByTestId('export-problem')).toBeNull();

  // On Android the chosen app may still be reading it.
  expect(hasTemporaryFiles()).toBe(Platform.OS === 'android');
  screen.unmount();
  expect(hasTemporaryFiles()).toBe(false);
});

test('a picture that a toggle overtook is never sent', async () => {
  flip('pnl');
  let finish;
  const stale = Buffer.from(pngWithChunks('IHDR', 'IDAT', 'IDAT', 'IEND')).toString('base64');
  captureRef.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  tap('Share');
  await waitFor(() => expect(captureRef).toHaveBeenCalled());
  flip('pnl');
  await act(async () => finish(stale));
  await settled('Share');
  expect(delivered).toEqual([IMAGE]);
});

test('nothing is sent once the screen has closed', async () => {
  let finish;
  captureRef.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  tap('Share');
  await waitFor(() => expect(captureRef).toHaveBeenCalled());
  screen.unmount();
  await act(async () => finish(CAPTURED));
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  ['the capture', captureRef],
  ['the sheet', shareAsync],
])('a failure of %s says what to do, and Share then works', async (_, step) => {
  step.mockRejectedValueOnce(new Error('Failed'));
  tap('Share');
  await screen.findByText('Could not share the image. Try again, or use Save image.');
  await settled('Share');
  expect(hasTemporaryFiles()).toBe(false);

  tap('Share');
  await settled('Share');
  expect(delivered).toEqual([IMAGE]);
  expect(screen.queryByTestId('export-problem')).toBeNull();
});

test('Save image asks only to add photos, saves and leaves no file', async () => {
  tap('Save image');
  await screen.findByText('Saved to your photos');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(delivered).toEqual([IMAGE]);
  expect(hasTemporaryFiles()).toBe(false);
});

test('a refused permission says how to allow it, and saves nothing', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  tap('Save image');
  await screen.findByText(/Tap Save image and allow it/);
  await settled('Save image');

  requestPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  tap('Save image');
  await screen.findByText(/Allow it in Settings/);
  await act(async () => tap('Open Settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(captureRef).not.toHaveBeenCalled();
});

test('a failed save says what to do, and leaves no file', async () => {
  Asset.create.mockRejectedValueOnce(new Error('No space'));
  tap('Save image');
  await screen.findByText('Could not save the image. Free some storage and try again.');
  expect(hasTemporaryFiles()).toBe(false);
});

test('the card is spoken without its hidden values, and ignores the system font size', () => {
  expect(card()).toHaveAccessibleName(
    'AAPL, Long, Closed, Result +2.0R, Planned R:R 2.8, Target 2 · 40% at +4.0R, Target 1 · 60% at +2.0R, Entry at 0.0R, Stop at −1.0R',
  );
  const scaling = within(card())
    .UNSAFE_getAllByType(Text)
    .map((text) => text.props.allowFontScaling);
  expect(new Set(scaling)).toEqual(new Set([false]));
});
