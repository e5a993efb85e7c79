import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useAiDrafts } from '../../src/hooks/useAiDrafts';
import { signedOut } from '../../src/store/session/sessionSlice';
import { installFakeAiApi } from '../support/fakeAiApi';
import { createSignedInStore } from '../support/signedInStore';

const REQUEST = {
  text: 'Where is my order?',
  tone: 'formal',
  language: 'fr',
  emojiRange: 'none',
} as const;

const api = installFakeAiApi();

async function renderDrafts(kind = 'reply') {
  const { store, services } = await createSignedInStore();
  const renderCaller = () =>
    renderHook(() => useAiDrafts(kind), {
      wrapper: props => <Provider store={store} {...props} />,
    });
  const { result, unmount } = renderCaller();
  const requestDrafts = (changes = {}) =>
    act(async () => result.current.requestDrafts({ ...REQUEST, ...changes }));
  return { store, services, result, unmount, renderCaller, requestDrafts };
}

const sendResponse = (data, status?) =>
  act(async () => api.getLastRequest().respond(data, status));

test.each(['reply', 'template', 'improve', 'translate'])(
  'posts to /ai/%s with a 20-second timeout and returns the drafts',
  async kind => {
    const { result, requestDrafts } = await renderDrafts(kind);

    await requestDrafts();
    expect(result.current.isLoading).toBe(true);
    await sendResponse({ drafts: ['Bonjour'] });

    expect(api.getLastRequest().config).toMatchObject({
      url: `/ai/${kind}`,
      timeout: 20_000,
    });
    expect(api.getLastBody()).toEqual(REQUEST);
    expect(result.current).toMatchObject({
      isLoading: false,
      drafts: ['Bonjour'],
    });
  },
);

test('keeps the request text out of the store', async () => {
  const { store, requestDrafts } = await renderDrafts();

  await requestDrafts({ instruction: 'No refund' });

  expect(JSON.stringify(store.getState())).not.toMatch(/my order|No refund/);
});

test.each([2001, 4000])('sends %i emoji', async count => {
  const { requestDrafts } = await renderDrafts();

  await requestDrafts({ text: '😀'.repeat(count) });

  expect(api.requests).toHaveLength(1);
});

test.each([
  [{ text: 'a'.repeat(4001) }, /4000 characters/],
  [{ instruction: 'a'.repeat(501) }, /500 characters/],
])(
  'refuses input past a limit on the device (%#)',
  async (changes, message) => {
    const { result, requestDrafts } = await renderDrafts();

    await requestDrafts(changes);

    expect(api.requests).toEqual([]);
    expect(result.current.errorMessage).toMatch(message);
  },
);

test('sends nothing while offline', async () => {
  const { services, result, requestDrafts } = await renderDrafts();
  await act(async () => services.networkStatus.setValue(false));

  await requestDrafts();

  expect(api.requests).toEqual([]);
  expect(result.current.errorMessage).toBe('Needs connection');
});

test.each([
  [422, 'ai_refused', 'Request not allowed'],
  [429, 'rate_limited', 'Too many requests'],
  [503, 'ai_not_configured', "AI isn't set up"],
  [503, 'unavailable', "Couldn't generate, try again"],
  [504, 'ai_failed', "Couldn't generate, try again"],
])('explains %i %s', async (status, code, message) => {
  const { result, requestDrafts } = await renderDrafts();

  await requestDrafts();
  await sendResponse({ code }, status);

  expect(result.current.errorMessage).toContain(message);
});

test.each([
  ['ETIMEDOUT', "Couldn't generate, try again"],
  ['ERR_NETWORK', 'Needs connection'],
])('explains the transport error %s', async (code, message) => {
  const { result, requestDrafts } = await renderDrafts();

  await requestDrafts();
  await act(async () => api.getLastRequest().fail(code));

  expect(result.current.errorMessage).toBe(message);
});

test('keeps the previous drafts when a further request fails', async () => {
  const { result, requestDrafts } = await renderDrafts();
  await requestDrafts();
  await sendResponse({ drafts: ['First'] });

  await requestDrafts();
  await sendResponse({ code: 'ai_failed' }, 502);

  expect(result.current.drafts).toEqual(['First']);
});

test('aborts a cancelled request and ignores its answer', async () => {
  const { result, requestDrafts } = await renderDrafts();
  await requestDrafts();

  act(() => result.current.cancelRequest());
  expect(api.getLastRequest().config.signal?.aborted).toBe(true);
  await sendResponse({ drafts: ['Late'] });

  expect(result.current).toMatchObject({
    isLoading: false,
    drafts: [],
    errorMessage: null,
  });
});

test('ignores the answer to a request that a newer one replaced', async () => {
  const { result, requestDrafts } = await renderDrafts();
  await requestDrafts();
  await requestDrafts();

  await sendResponse({ drafts: ['New'] });
  await act(async () => api.requests[0].respond({ drafts: ['Old'] }));

  expect(result.current.drafts).toEqual(['New']);
});

test('shows drafts only to the component that requested them', async () => {
  const { requestDrafts, renderCaller } = await renderDrafts();
  await requestDrafts();
  await sendResponse({ drafts: ['Bonjour'] });

  expect(renderCaller().result.current.drafts).toEqual([]);
});

test('removes the drafts from the store on unmount', async () => {
  const { store, requestDrafts, unmount } = await renderDrafts();
  await requestDrafts();
  await sendResponse({ drafts: ['Bonjour'] });

  unmount();

  expect(store.getState().ai.drafts).toEqual({});
});

test('removes the drafts on sign-out', async () => {
  const { store, result, requestDrafts } = await renderDrafts();
  await requestDrafts();
  await sendResponse({ drafts: ['Bonjour'] });

  await act(async () => store.dispatch(signedOut('deactivation')));

  expect(result.current.drafts).toEqual([]);
});

test('stops loading when the session expires', async () => {
  const { result, requestDrafts } = await renderDrafts();
  await requestDrafts();

  await sendResponse({ code: 'unauthorized' }, 401);

  expect(result.current.isLoading).toBe(false);
});
