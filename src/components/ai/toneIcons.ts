import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scissors from 'lucide-react-native/icons/scissors';
import type { Tone } from '../../constants/options';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: MessageCircle,
  formal: Briefcase,
  friendly: Heart,
  concise: Scissors,
  apologetic: HeartHandshake,
};
