import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../../theme';

interface Props extends ViewProps {
  onPress: () => unknown;
  disabled?: boolean;
}

/** Whatever can be tapped is one of these, so all of it shows a press alike. */
export function Touchable({
  onPress,
  disabled = false,
  role = 'button',
  children,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={disabled}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => void onPress()}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
