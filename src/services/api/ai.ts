import type { AxiosInstance } from 'axios';
import { AI_TIMEOUT_MS } from '../../constants/limits';
import type { Recording } from '../../platform/types';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type DraftKind = 'reply' | 'template' | 'improve' | 'translate';

/** Only a reply takes an `instruction`. */
export type DraftRequest = Omit<Schemas['ReplyRequest'], 'instruction'> & {
  instruction?: string;
};

/** Only a reply has `sources`. */
export type DraftResult = Schemas['DraftsResponse'] &
  Partial<Schemas['ReplyResponse']>;

export async function generateDrafts(
  http: AxiosInstance,
  kind: DraftKind,
  request: DraftRequest,
  signal: AbortSignal,
): Promise<DraftResult> {
  const response = await http.post<DraftResult>(`/ai/${kind}`, request, {
    signal,
    timeout: AI_TIMEOUT_MS,
  });
  return response.data;
}

/** Resolves to an empty string when the recording holds no speech. */
export async function transcribeRecording(
  http: AxiosInstance,
  recording: Recording,
  signal: AbortSignal,
): Promise<string> {
  const form = new FormData();
  recording.appendToForm(form, 'audio');
  const response = await http.postForm<Schemas['TranscribeResponse']>(
    '/ai/transcribe',
    form,
    { signal, timeout: AI_TIMEOUT_MS },
  );
  return response.data.text.trim();
}
