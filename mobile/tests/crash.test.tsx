import { exampleBackup } from '@journal/core/testing';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { reportCrash } from '@/platform/crash-reports';
import { renderApp } from './support/render-app';

jest.mock('@/platform/crash-reports');
jest.mock('@/features/editor/editor-screen', () => ({
  EditorScreen() {
    throw new RangeError('Cannot draw');
  },
}));

test('a pushed screen that crashes is reported, and leads back to Plans', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp('/history', { journal: exampleBackup([]) });
  act(() => router.push('/editor'));

  await screen.findByText('Something went wrong');
  expect(reportCrash).toHaveBeenCalledWith(expect.any(RangeError));
  fireEvent.press(screen.getByRole('button', { name: 'Back to Plans' }));

  await screen.findByText('No plans yet');
  expect(screen).toHavePathname('/');
  expect(router.canDismiss()).toBe(false);
});
