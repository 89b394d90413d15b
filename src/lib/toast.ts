import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'info';

const shownFor =
  (type: ToastKind, visibilityTime: number) =>
  (message: string): void => {
    Toast.show({ type, text1: message, visibilityTime });
    AccessibilityInfo.announceForAccessibility(message);
  };

/** A passing message, also spoken to screen readers. */
export const toast = {
  success: shownFor('success', 3000),
  info: shownFor('info', 4000),
  error: shownFor('error', 6000),
  hide: (): void => Toast.hide(),
};
