import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

/** The icons that Paper and its date entry ask for by their Material names. */
const ICONS: Record<string, LucideIcon> = {
  'calendar-blank': Calendar,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'clock-outline': Clock,
  close: X,
  'keyboard-outline': Keyboard,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
  'pencil-outline': Pencil,
};

export function drawPaperIcon(icon: {
  name: string;
  size: number;
  color?: string;
}): ReactNode {
  const Icon = ICONS[icon.name];
  return Icon && <Icon size={icon.size} color={icon.color} />;
}
