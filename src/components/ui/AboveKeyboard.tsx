import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';
import { useKeyboardOpen } from './useKeyboardOpen';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  /** What the content leaves free for the home bar, which the keyboard may cover. */
  bottomInset: number;
}

export function AboveKeyboard({ bottomInset, ...view }: Props): ReactElement {
  const keyboardOpen = useKeyboardOpen();
  return (
    <KeyboardAvoidingView
      // Edge to edge, Android doesn't resize the window, so both phones pad.
      behavior="padding"
      // Android reports a closed keyboard as a status bar high.
      enabled={Platform.OS !== 'android' || keyboardOpen}
      keyboardVerticalOffset={-bottomInset}
      {...view}
    />
  );
}
