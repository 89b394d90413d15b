import type { TextInputProps } from 'react-native';

/** Props for a field whose return key moves on, with the keyboard staying up. */
export function nextOnReturn(focusNext: () => void): TextInputProps {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => focusNext(),
  };
}

/** Props for a form's last field. */
export function submitOnReturn(submit: () => unknown): TextInputProps {
  return { returnKeyType: 'go', onSubmitEditing: () => void submit() };
}
