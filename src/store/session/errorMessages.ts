import { ApiError } from '../../services/api/ApiError';

export const OFFLINE_MESSAGE = 'Needs connection';

const MESSAGES_BY_CODE: Record<string, string> = {
  account_not_found: 'No company account found for this email',
  invalid_link: 'This link has expired or was already used. Send a new one.',
  rate_limited: 'Too many attempts. Try again in a few minutes.',
};

/** Returns the user's text for a failed sign-in or account request. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError && error.kind !== 'http') {
    return OFFLINE_MESSAGE;
  }
  const code = error instanceof ApiError ? error.code : null;
  return MESSAGES_BY_CODE[code ?? ''] ?? 'Something went wrong. Try again.';
}
