import type { AxiosInstance } from 'axios';
import { ApiError, hasErrorCode } from './ApiError';
import type { Change, ChangeResult, PullResponse, PushResponse } from './types';

/** A full page or batch is megabytes, and the timeout covers the whole transfer. */
const SYNC_TIMEOUT_MS = 120_000;

export async function pullPage(
  http: AxiosInstance,
  since: string | null,
  signal?: AbortSignal,
): Promise<PullResponse> {
  const response = await http.get<PullResponse>('/sync', {
    params: { since },
    timeout: SYNC_TIMEOUT_MS,
    signal,
  });
  // Another service's JSON must not be taken for a new sync epoch.
  if (!response.data.syncEpoch) {
    throw new ApiError('network');
  }
  return response.data;
}

/** After a 403 `forbidden`, only the refused changes have a result and none was applied. */
export async function pushChanges(
  http: AxiosInstance,
  changes: Change[],
  signal: AbortSignal,
): Promise<ChangeResult[]> {
  try {
    const response = await http.post<PushResponse>(
      '/sync',
      { changes },
      { timeout: SYNC_TIMEOUT_MS, signal },
    );
    return response.data.results;
  } catch (error) {
    if (hasErrorCode(error, 'forbidden')) {
      return (error.details as PushResponse).results;
    }
    throw error;
  }
}
