export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export const TONE_OPTIONS = [
  { value: 'neutral', label: 'Neutral' },
  { value: 'formal', label: 'Formal' },
  { value: 'friendly', label: 'Friendly' },
  { value: 'concise', label: 'Concise' },
  { value: 'apologetic', label: 'Apologetic' },
] as const satisfies readonly Option[];

export type Tone = (typeof TONE_OPTIONS)[number]['value'];

export const EMOJI_RANGE_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'few', label: 'Few' },
  { value: 'some', label: 'Some' },
  { value: 'many', label: 'Many' },
] as const satisfies readonly Option[];

export type EmojiRange = (typeof EMOJI_RANGE_OPTIONS)[number]['value'];

export const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'highContrast', label: 'High contrast' },
] as const satisfies readonly Option[];

/** Returns `value` itself when no option has it, such as a language tag set elsewhere. */
export function getOptionLabel(
  options: readonly Option[],
  value: string,
): string {
  return options.find(option => option.value === value)?.label ?? value;
}
