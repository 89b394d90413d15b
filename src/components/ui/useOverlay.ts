import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

/** As a dialog or sheet opens, puts away the keyboard that would cover it and speaks its title. */
export function useOverlay(visible: boolean, title: string): void {
  useAnnouncement(visible ? title : undefined);
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);
}
