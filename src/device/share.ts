import { Share } from 'react-native';
import type { ShareService } from '../services/share';

export const share: ShareService = {
  async send(message) {
    await Share.share({ message });
  },
};
