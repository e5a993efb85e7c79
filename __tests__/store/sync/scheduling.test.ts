import { sampleFields } from '../../../dev/fakes/sampleFields';
import { ApiError } from '../../../src/services/api/ApiError';
import { pullPage } from '../../../src/services/api/sync';
import { connectChangeSocket } from '../../../src/services/sync/changeSocket';
import { createSignedInStore } from '../../support/signedInStore';

jest.mock('../../../src/services/api/sync');
jest.mock('../../../src/services/sync/changeSocket');

const disconnectSocket = jest.fn();

/** Returns a device whose first sync has ended, with the count of pulls back at zero. */
async function startIdleDevice() {
  const { store, services, account } = await createSignedInStore();
  jest.useFakeTimers();
  jest.mocked(connectChangeSocket).mockReturnValue(disconnectSocket);
  jest.mocked(pullPage).mockResolvedValue({
    account: { ...account, companyId: 'company-1' },
    categories: [],
    templates: [],
    favorites: [],
    preferences: null,
    cursor: '2026-01-01T00:00:00.000001Z',
    hasMore: false,
    syncEpoch: 'epoch-1',
  });
  await jest.advanceTimersByTimeAsync(2000);
  jest.clearAllMocks();
  return { store, ...services };
}

afterEach(() => jest.useRealTimers());

test('showing the keyboard pulls at most once in five minutes', async () => {
  const { inputMethod } = await startIdleDevice();
  const pullCounts: number[] = [];

  for (const minutes of [4, 2, 1]) {
    await jest.advanceTimersByTimeAsync(minutes * 60_000);
    inputMethod.focusField(sampleFields.chat);
    await jest.advanceTimersByTimeAsync(100);
    pullCounts.push(jest.mocked(pullPage).mock.calls.length);
  }

  expect(pullCounts).toEqual([0, 1, 1]);
});

test('a failing sync is retried after delays that double up to a minute', async () => {
  const { networkStatus } = await startIdleDevice();
  const times: number[] = [];
  jest.mocked(pullPage).mockImplementation(async () => {
    times.push(Date.now());
    throw new ApiError('http', 503);
  });

  networkStatus.setValue(true);
  await jest.advanceTimersByTimeAsync(200_000);

  [2, 4, 8, 16, 32, 60, 60].forEach((maxSeconds, index) => {
    const seconds = (times[index + 1] - times[index]) / 1000;
    expect(seconds).toBeGreaterThanOrEqual(maxSeconds / 2);
    expect(seconds).toBeLessThanOrEqual(maxSeconds);
  });
});

test('nothing is requested offline, and reconnecting pulls', async () => {
  const { networkStatus, inputMethod } = await startIdleDevice();
  networkStatus.setValue(false);
  await jest.advanceTimersByTimeAsync(600_000);
  inputMethod.focusField(sampleFields.chat);
  await jest.advanceTimersByTimeAsync(100);
  expect(pullPage).not.toHaveBeenCalled();

  networkStatus.setValue(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(pullPage).toHaveBeenCalledTimes(1);
});

test('only the foreground app keeps a socket', async () => {
  const { foregroundStatus, inputMethod } = await startIdleDevice();
  inputMethod.focusField(sampleFields.chat);
  await jest.advanceTimersByTimeAsync(100);
  expect(connectChangeSocket).not.toHaveBeenCalled();

  foregroundStatus.setValue(true);
  foregroundStatus.setValue(false);

  expect(connectChangeSocket).toHaveBeenCalledTimes(1);
  expect(disconnectSocket).toHaveBeenCalledTimes(1);
});
