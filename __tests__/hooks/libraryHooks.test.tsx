import {
  act,
  configure,
  renderHook,
  waitFor,
} from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useCategoryTemplates } from '../../src/hooks/useCategoryTemplates';
import { useNotices } from '../../src/hooks/useNotices';
import { useTemplate } from '../../src/hooks/useTemplate';
import { useTemplateSearch } from '../../src/hooks/useTemplateSearch';
import { useTemplateWords } from '../../src/hooks/useTemplateWords';
import { useTreeRows } from '../../src/hooks/useTreeRows';
import { noticeRaised } from '../../src/store/notices/noticesSlice';
import { sessionExpired } from '../../src/store/session/sessionSlice';
import { createOfflineDevice, type TestDevice } from '../support/TestDevice';

// The default of one second can pass during a single render on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });

const MANY_TEMPLATES = Array.from({ length: 120 }, (_, index) => ({
  title: `Template ${String(index).padStart(3, '0')}`,
}));

function renderDeviceHook<Props, Value>(
  { store }: TestDevice,
  useHook: (props: Props) => Value,
  initialProps?: Props,
) {
  return renderHook(useHook, {
    initialProps,
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
}

async function renderFirstPage() {
  const device = await createOfflineDevice({ templates: MANY_TEMPLATES });
  const { result } = renderDeviceHook(device, () =>
    useCategoryTemplates('personal', null),
  );
  await waitFor(() => expect(result.current.items).toHaveLength(50));
  return { device, result };
}

describe('a paged list', () => {
  test('grows by one page until its end', async () => {
    const { result } = await renderFirstPage();

    for (const length of [100, 120]) {
      act(() => result.current.loadMore());
      await waitFor(() => expect(result.current.items).toHaveLength(length));
    }

    expect(result.current.items).toMatchObject(MANY_TEMPLATES);
    expect(result.current.hasMore).toBe(false);
  });

  test('shows a write and keeps its loaded length', async () => {
    const { device, result } = await renderFirstPage();
    act(() => result.current.loadMore());
    await waitFor(() => expect(result.current.items).toHaveLength(100));

    await act(() => device.createTemplate({ title: 'A new one' }));

    await waitFor(() =>
      expect(result.current.items[0].title).toBe('A new one'),
    );
    expect(result.current.items).toHaveLength(100);
  });

  test('is empty as soon as the session expires', async () => {
    const { device, result } = await renderFirstPage();

    act(() => {
      device.dispatch(sessionExpired());
    });

    expect(result.current.items).toEqual([]);
  });
});

test('a failed read is reported and can be retried', async () => {
  const device = await createOfflineDevice({ templates: [{ id: 'a' }] });
  const query = jest
    .spyOn(device.services.database, 'query')
    .mockRejectedValue(new Error('disk I/O error'));
  const { result } = renderDeviceHook(device, () => useTemplate('a'));
  await waitFor(() => expect(result.current.hasFailed).toBe(true));

  query.mockRestore();
  act(() => result.current.retry());

  await waitFor(() => expect(result.current.data?.id).toBe('a'));
});

test('another template id never shows the previous template', async () => {
  const device = await createOfflineDevice({
    templates: [{ id: 'a' }, { id: 'b' }],
  });
  const { result, rerender } = renderDeviceHook(device, useTemplate, 'a');
  await waitFor(() => expect(result.current.data?.id).toBe('a'));

  rerender('b');

  expect(result.current).toMatchObject({ data: undefined, isLoading: true });
  await waitFor(() => expect(result.current.data?.id).toBe('b'));
});

test('toggling a tree row shows its templates', async () => {
  const device = await createOfflineDevice({
    categories: [{ id: 'orders' }],
    templates: [{ id: 'delay', categoryId: 'orders' }],
  });
  const { result } = renderDeviceHook(device, () => useTreeRows('personal'));
  await waitFor(() => expect(result.current.items).toHaveLength(1));

  act(() => result.current.toggleRow('orders'));

  await waitFor(() =>
    expect(result.current.items).toMatchObject([
      { key: 'orders', isExpanded: true },
      { key: 'delay' },
    ]),
  );
});

test('search ends with the results of the last text', async () => {
  const device = await createOfflineDevice({
    templates: [{ title: 'Refund' }, { title: 'Return' }],
  });
  const { result, rerender } = renderDeviceHook(
    device,
    (text: string) => useTemplateSearch(text, 'all'),
    '',
  );

  ['r', 're', 'ret'].forEach(text => rerender(text));

  await waitFor(() =>
    expect(result.current.items).toMatchObject([
      { template: { title: 'Return' } },
    ]),
  );
});

test('the words of the templates are known as whole words, in any case', async () => {
  const device = await createOfflineDevice({
    templates: [{ body: 'Try AeroGlide™, «Zürich»!' }],
  });

  const { result } = renderDeviceHook(device, () => useTemplateWords(true));

  await waitFor(() => expect(result.current.has('zürich')).toBe(true));
  expect(['try', 'aeroglide', 'aero'].map(result.current.has)).toEqual([
    true,
    true,
    false,
  ]);
});

test('the words of a template saved offline become known', async () => {
  const device = await createOfflineDevice();
  const { result } = renderDeviceHook(device, () => useTemplateWords(true));

  await act(() => device.createTemplate({ title: 'AeroGlide' }));

  await waitFor(() => expect(result.current.has('aeroglide')).toBe(true));
});

test('a notice waits for the foreground and is delivered once', async () => {
  const device = await createOfflineDevice();
  const onNotice = jest.fn();
  device.dispatch(noticeRaised({ kind: 'info', title: 'Title', message: '' }));
  renderDeviceHook(device, () => useNotices(onNotice));
  expect(onNotice).not.toHaveBeenCalled();

  await act(async () => device.services.foregroundStatus.setValue(true));

  expect(onNotice).toHaveBeenCalledTimes(1);
  expect(device.state.notices).toEqual([]);
});
