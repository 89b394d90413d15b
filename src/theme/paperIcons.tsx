import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';

/** The icons that Paper and its date entry ask for by their Material names. */
const ICONS: Record<string, LucideIcon> = {
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
};

export function drawPaperIcon(icon: {
  name: string;
  size: number;
  color?: string;
}): ReactNode {
  const Icon = ICONS[icon.name];
  return Icon && <Icon size={icon.size} color={icon.color} />;
}
