import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

interface RecordedRequest {
  config: InternalAxiosRequestConfig;
  respond: (data: object, status?: number) => void;
  fail: (code: string) => void;
}

/**
 * Replaces axios's transport for the tests of a file. Each `/ai/` request stays
 * pending until the test settles it; any other request fails as unreachable.
 */
export function installFakeAiApi() {
  const requests: RecordedRequest[] = [];
  const originalAdapter = axios.defaults.adapter;

  beforeEach(() => {
    requests.length = 0;
    axios.defaults.adapter = config =>
      new Promise((resolve, reject) => {
        const fail = (code: string) => reject(new AxiosError('', code, config));
        const respond = (data: object, status = 200) => {
          const response = {
            data,
            status,
            statusText: '',
            headers: {},
            config,
          };
          if (status === 200) {
            resolve(response);
          } else {
            reject(new AxiosError('', undefined, config, null, response));
          }
        };
        if (config.url?.startsWith('/ai/')) {
          requests.push({ config, respond, fail });
        } else {
          fail(AxiosError.ERR_NETWORK);
        }
      });
  });
  afterEach(() => {
    axios.defaults.adapter = originalAdapter;
  });

  return {
    requests,
    getLastRequest: () => requests.at(-1)!,
    getLastBody: () => JSON.parse(requests.at(-1)!.config.data),
  };
}
