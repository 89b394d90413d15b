import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '../../theme';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  onPress: () => unknown;
  /** Tells apart actions that have the same label. */
  id?: string;
  icon?: LucideIcon;
  subtitle?: string;
  danger?: boolean;
  /** Given, it makes the action one option of a choice. */
  selected?: boolean;
}

/** A menu within the thumb's reach. It closes before its action runs. */
export function ActionSheet({
  actions,
  ...sheet
}: SheetProps & { actions: SheetAction[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Sheet {...sheet}>
      <ScrollView alwaysBounceVertical={false}>
        {actions.map(
          ({ id, label, icon, subtitle, danger, selected, onPress }) => (
            <Row
              key={id ?? label}
              role={selected === undefined ? 'button' : 'radio'}
              aria-checked={selected}
              title={label}
              subtitle={subtitle}
              icon={icon}
              tone={danger ? 'danger' : 'neutral'}
              trailing={
                selected ? <Check size={20} color={colors.accent} /> : null
              }
              onPress={() => {
                sheet.onDismiss();
                onPress();
              }}
            />
          ),
        )}
      </ScrollView>
    </Sheet>
  );
}
