import type { Option } from './options';

export interface LanguageOption extends Option {
  nativeLabel: string;
}

/** BCP 47 tags with their names, because Hermes has no `Intl.DisplayNames`. */
export const LANGUAGE_OPTIONS: readonly LanguageOption[] = [
  { value: 'ar', label: 'Arabic', nativeLabel: 'العربية' },
  { value: 'bn', label: 'Bengali', nativeLabel: 'বাংলা' },
  { value: 'bg', label: 'Bulgarian', nativeLabel: 'Български' },
  { value: 'ca', label: 'Catalan', nativeLabel: 'Català' },
  { value: 'zh-Hans', label: 'Chinese (Simplified)', nativeLabel: '简体中文' },
  { value: 'zh-Hant', label: 'Chinese (Traditional)', nativeLabel: '繁體中文' },
  { value: 'hr', label: 'Croatian', nativeLabel: 'Hrvatski' },
  { value: 'cs', label: 'Czech', nativeLabel: 'Čeština' },
  { value: 'da', label: 'Danish', nativeLabel: 'Dansk' },
  { value: 'nl', label: 'Dutch', nativeLabel: 'Nederlands' },
  { value: 'en', label: 'English', nativeLabel: 'English' },
  { value: 'fil', label: 'Filipino', nativeLabel: 'Filipino' },
  { value: 'fi', label: 'Finnish', nativeLabel: 'Suomi' },
  { value: 'fr', label: 'French', nativeLabel: 'Français' },
  { value: 'de', label: 'German', nativeLabel: 'Deutsch' },
  { value: 'el', label: 'Greek', nativeLabel: 'Ελληνικά' },
  { value: 'he', label: 'Hebrew', nativeLabel: 'עברית' },
  { value: 'hi', label: 'Hindi', nativeLabel: 'हिन्दी' },
  { value: 'hu', label: 'Hungarian', nativeLabel: 'Magyar' },
  { value: 'id', label: 'Indonesian', nativeLabel: 'Bahasa Indonesia' },
  { value: 'it', label: 'Italian', nativeLabel: 'Italiano' },
  { value: 'ja', label: 'Japanese', nativeLabel: '日本語' },
  { value: 'ko', label: 'Korean', nativeLabel: '한국어' },
  { value: 'ms', label: 'Malay', nativeLabel: 'Bahasa Melayu' },
  { value: 'nb', label: 'Norwegian', nativeLabel: 'Norsk' },
  { value: 'fa', label: 'Persian', nativeLabel: 'فارسی' },
  { value: 'pl', label: 'Polish', nativeLabel: 'Polski' },
  { value: 'pt', label: 'Portuguese', nativeLabel: 'Português' },
  {
    value: 'pt-BR',
    label: 'Portuguese (Brazil)',
    nativeLabel: 'Português (Brasil)',
  },
  { value: 'ro', label: 'Romanian', nativeLabel: 'Română' },
  { value: 'ru', label: 'Russian', nativeLabel: 'Русский' },
  { value: 'sr', label: 'Serbian', nativeLabel: 'Српски' },
  { value: 'sk', label: 'Slovak', nativeLabel: 'Slovenčina' },
  { value: 'es', label: 'Spanish', nativeLabel: 'Español' },
  { value: 'sw', label: 'Swahili', nativeLabel: 'Kiswahili' },
  { value: 'sv', label: 'Swedish', nativeLabel: 'Svenska' },
  { value: 'ta', label: 'Tamil', nativeLabel: 'தமிழ்' },
  { value: 'th', label: 'Thai', nativeLabel: 'ไทย' },
  { value: 'tr', label: 'Turkish', nativeLabel: 'Türkçe' },
  { value: 'uk', label: 'Ukrainian', nativeLabel: 'Українська' },
  { value: 'ur', label: 'Urdu', nativeLabel: 'اردو' },
  { value: 'vi', label: 'Vietnamese', nativeLabel: 'Tiếng Việt' },
];

export const KEYBOARD_LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'French' },
  { value: 'de', label: 'German' },
  { value: 'es', label: 'Spanish' },
  { value: 'it', label: 'Italian' },
  { value: 'pt', label: 'Portuguese' },
] as const satisfies readonly Option[];

export type KeyboardLanguage =
  (typeof KEYBOARD_LANGUAGE_OPTIONS)[number]['value'];
