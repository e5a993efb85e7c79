import type { LucideIcon } from 'lucide-react-native';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import ArrowBigUpDash from 'lucide-react-native/icons/arrow-big-up-dash';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Check from 'lucide-react-native/icons/check';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Delete from 'lucide-react-native/icons/delete';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Smile from 'lucide-react-native/icons/smile';
import Space from 'lucide-react-native/icons/space';
import { applyShift } from '../input/capitalization';
import type { EnterAction } from '../input/fieldTraits';
import { languageLayouts } from '../input/languages';
import { isPadVariant, type KeyDefinition } from '../input/layouts';
import type { ShiftMode } from '../input/ShiftState';
import type { TypingState } from '../input/TypingController';

export interface KeyAppearance {
  /** The accessible name. */
  label: string;
  content: string | LucideIcon;
  kind: 'character' | 'modifier' | 'action';
}

const ENTER_KEYS: Record<EnterAction, Omit<KeyAppearance, 'kind'>> = {
  newline: { label: 'Enter', content: CornerDownLeft },
  go: { label: 'Go', content: ArrowRight },
  search: { label: 'Search', content: Search },
  send: { label: 'Send', content: SendHorizontal },
  next: { label: 'Next', content: ArrowRightToLine },
  done: { label: 'Done', content: Check },
  previous: { label: 'Previous', content: ArrowLeftToLine },
};

const PAGE_KEYS = {
  letters: { label: 'Letters', content: 'ABC' },
  symbols: { label: 'Symbols', content: '?123' },
  moreSymbols: { label: 'More symbols', content: '=\\<' },
};

export function getShiftedText(text: string, shiftMode: ShiftMode): string {
  return shiftMode === 'off' ? text : applyShift(text);
}

export function getKeyAppearance(
  key: KeyDefinition,
  { language, traits }: TypingState,
  shiftMode: ShiftMode,
): KeyAppearance {
  switch (key.type) {
    case 'character': {
      const text = getShiftedText(key.text, shiftMode);
      const kind = key.isSecondary ? 'modifier' : 'character';
      return { label: text, content: text, kind };
    }
    case 'space':
      return isPadVariant(traits.variant)
        ? { label: 'Space', content: Space, kind: 'modifier' }
        : {
            label: 'Space',
            content: languageLayouts[language].name,
            kind: 'character',
          };
    case 'enter':
      return traits.enterLabel
        ? {
            label: traits.enterLabel,
            content: traits.enterLabel,
            kind: 'action',
          }
        : { ...ENTER_KEYS[traits.enterAction], kind: 'action' };
    case 'shift': {
      const content = shiftMode === 'locked' ? ArrowBigUpDash : ArrowBigUp;
      return { label: 'Shift', content, kind: 'modifier' };
    }
    case 'page':
      return { ...PAGE_KEYS[key.page], kind: 'modifier' };
    case 'backspace':
      return { label: 'Backspace', content: Delete, kind: 'modifier' };
    case 'emoji':
      return { label: 'Emoji', content: Smile, kind: 'modifier' };
    case 'switchKeyboard':
      return { label: 'Switch keyboard', content: Globe, kind: 'modifier' };
  }
}
