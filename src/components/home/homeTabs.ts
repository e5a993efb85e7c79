import Building from 'lucide-react-native/icons/building-2';
import Star from 'lucide-react-native/icons/star';
import User from 'lucide-react-native/icons/user';
import type { Scope } from '../../domain/records';
import { SCOPE_LABELS } from '../categories/labels';
import type { Segment } from '../ui/SegmentedControl';

export type HomeTab = Scope | 'favorites';

export const SCOPE_SEGMENTS: readonly Segment<Scope>[] = [
  { value: 'personal', label: SCOPE_LABELS.personal, icon: User },
  { value: 'company', label: SCOPE_LABELS.company, icon: Building },
];

export const HOME_TAB_SEGMENTS: readonly Segment<HomeTab>[] = [
  ...SCOPE_SEGMENTS,
  { value: 'favorites', label: 'Favorites', icon: Star },
];
