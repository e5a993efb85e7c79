import { AxiosError } from 'axios';
import { createHttpClient } from '../../../src/services/api/httpClient';

function requestWithFailure(code: string, responseText: string) {
  return createHttpClient('https://api.example', 'secret-token').get('/sync', {
    adapter: config =>
      Promise.reject(new AxiosError('Failed', code, config, { responseText })),
  });
}

test.each([
  ['ETIMEDOUT', '', 'timeout'],
  ['ERR_NETWORK', 'timeout', 'timeout'],
  ['ERR_NETWORK', 'Unable to resolve host', 'network'],
])('%s with the text "%s" has the kind %s', async (code, text, kind) => {
  await expect(requestWithFailure(code, text)).rejects.toMatchObject({ kind });
});

test('an error does not carry the session token', async () => {
  const error = await requestWithFailure('ERR_NETWORK', '').catch(e => e);

  expect(JSON.stringify({ ...error })).not.toContain('secret-token');
});
