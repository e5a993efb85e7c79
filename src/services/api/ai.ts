import type { AxiosInstance } from 'axios';
import { AI_TIMEOUT_MS } from '../../constants/limits';
import type { EmojiRange, Tone } from '../../constants/options';
import type { Recording } from '../../platform/types';

export type DraftKind = 'reply' | 'template' | 'improve' | 'translate';

export interface DraftRequest {
  text: string;
  tone: Tone;
  language: string;
  emojiRange: EmojiRange;
  instruction?: string;
}

export interface DraftResult {
  drafts: string[];
  sources?: { id: string; title: string }[];
}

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
  const response = await http.postForm<{ text: string }>(
    '/ai/transcribe',
    form,
    { signal, timeout: AI_TIMEOUT_MS },
  );
  return response.data.text.trim();
}
