import { check } from 'react-native-permissions';
import { createMicrophonePermission } from '../../../src/platform/android/createMicrophonePermission';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function createHost(statusAfterPrompt) {
  return {
    showMicrophonePrompt: jest.fn(async () => {
      check.mockResolvedValue(statusAfterPrompt);
    }),
  };
}

test.each([
  ['granted', true],
  ['denied', false],
])('a prompt that ends as %s resolves to %s', async (status, expected) => {
  check.mockResolvedValue('denied');
  const permission = createMicrophonePermission(createHost(status));

  expect(await permission.requestPermission()).toBe(expected);
});

test('a granted permission shows no prompt', async () => {
  check.mockResolvedValue('granted');
  const host = createHost('granted');

  expect(await createMicrophonePermission(host).requestPermission()).toBe(true);
  expect(host.showMicrophonePrompt).not.toHaveBeenCalled();
});
