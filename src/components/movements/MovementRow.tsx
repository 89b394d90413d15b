import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import type { Movement } from '../../../core/api/movements';
import { Row } from '../ui';

/** Green while the key comes into a shop, amber when it leaves. */
const LOOKS = {
  deposit: { icon: ArrowDownToLine, tone: 'accent' },
  pickup: { icon: ArrowUpFromLine, tone: 'warning' },
  return: { icon: Undo2, tone: 'accent' },
} as const;

interface Props {
  movement: Movement;
  title: string;
  when: string;
  onPress?: () => void;
}

export function MovementRow({
  movement: { type, partnerName, recipientNickname },
  title,
  when,
  onPress,
}: Props): ReactElement {
  return (
    <Row
      {...LOOKS[type]}
      accessible
      title={title}
      subtitle={[partnerName, recipientNickname].filter(Boolean).join(' · ')}
      value={when}
      trailing={null}
      onPress={onPress}
    />
  );
}
