import { act, screen } from '@testing-library/react-native';
import { noticeRaised } from '../../../src/store/notices/noticesSlice';
import { renderApp } from '../../screens/support/renderApp';

afterEach(() => jest.useRealTimers());

test('two notices that arrive together are shown one after the other', async () => {
  const { store } = await renderApp();
  await screen.findByText('No templates yet');
  jest.useFakeTimers();

  act(() => {
    for (const title of ['First', 'Second']) {
      store.dispatch(noticeRaised({ kind: 'info', title, message: 'Text' }));
    }
  });
  expect(screen.getByRole('status')).toHaveTextContent(/^First/);

  act(() => jest.advanceTimersByTime(7000));
  expect(screen.getByRole('status')).toHaveTextContent(/^Second/);
});
