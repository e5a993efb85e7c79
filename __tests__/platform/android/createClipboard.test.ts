import SystemClipboard from '@react-native-clipboard/clipboard';
import { createClipboard } from '../../../src/platform/android/createClipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

// The native results are those of getString in the library's ClipboardModule.java.
test.each([
  ['text', ' Order 42\n', ' Order 42\n'],
  ['no clip', '', null],
  ['an image', 'null', null],
])(
  'with %s on the clipboard, the native result %j reads as %j',
  async (_content, nativeResult, expected) => {
    SystemClipboard.getString.mockResolvedValue(nativeResult);

    expect(await createClipboard().readText()).toBe(expected);
  },
);
