import type { AxiosInstance } from 'axios';
import type { VerifyResponse } from './types';

export async function requestSignInLink(
  http: AxiosInstance,
  email: string,
): Promise<void> {
  await http.post('/auth/link', { email });
}

export async function verifySignInToken(
  http: AxiosInstance,
  token: string,
): Promise<VerifyResponse> {
  return (await http.post<VerifyResponse>('/auth/verify', { token })).data;
}

/** Never rejects: signing out works offline, and the discarded token expires by itself. */
export async function revokeSession(http: AxiosInstance): Promise<void> {
  await http.post('/auth/sign-out').catch(() => undefined);
}

export async function requestDataDeletion(http: AxiosInstance): Promise<void> {
  await http.post('/me/deletion');
}
