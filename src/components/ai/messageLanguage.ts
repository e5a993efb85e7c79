import {
  LANGUAGE_OPTIONS,
  type LanguageOption,
} from '../../constants/languages';

/** Has the server write in the language of the input text. */
export const MESSAGE_LANGUAGE_OPTION: LanguageOption = {
  value: 'auto',
  label: 'Same as the message',
  nativeLabel: 'Same as the message',
};

/** For a chip or a summary, where the full label does not fit. */
export const SHORT_LANGUAGE_OPTIONS = [
  { value: MESSAGE_LANGUAGE_OPTION.value, label: 'Same language' },
  ...LANGUAGE_OPTIONS,
];
