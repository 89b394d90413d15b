import { Linking } from 'react-native';
import type { LinksService } from '../services/links';
import { createInbox } from './inbox';

export function createLinks(): LinksService {
  const opened = createInbox();
  let launchedBy: string | null = null;

  Linking.addEventListener('url', ({ url }) => opened.put(url));

  /** The system names the same link each time it is asked, and a link works once. */
  async function takeLaunchLink() {
    const url = await Linking.getInitialURL();
    if (!url || url === launchedBy) return;
    launchedBy = url;
    opened.put(url);
  }

  return {
    onOpen(handler) {
      // Asked each time: after Android's back button this code lives on into the next launch.
      void takeLaunchLink();
      return opened.listen(handler);
    },
    openSettings: () => Linking.openSettings(),
  };
}
