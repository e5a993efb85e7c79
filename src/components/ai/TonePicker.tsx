import type { ReactNode } from 'react';
import { TONE_OPTIONS, type Tone } from '../../constants/options';
import { PickerSheet } from '../sheets/PickerSheet';
import { TONE_ICONS } from './toneIcons';

const OPTIONS = TONE_OPTIONS.map(option => ({
  ...option,
  icon: TONE_ICONS[option.value],
}));

interface Props {
  value: Tone;
  onSelect: (tone: Tone) => void;
  onClose: () => void;
}

export function TonePicker(props: Props): ReactNode {
  return <PickerSheet title="Tone" options={OPTIONS} {...props} />;
}
