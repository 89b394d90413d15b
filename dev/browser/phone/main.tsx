import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../../src/App';
import { createSocketPush } from '../../../src/device/push';
import { createStandInPhone } from '../../standIns/phone';
import { folderIn } from '../../standIns/storage';
import { adoptAppColors, elementById } from '../page';
import { rememberSwitches } from './rememberSwitches';
import { SystemBars } from './SystemBars';
import { NoticeBanner } from './NoticeBanner';
import './phone.css';

// Frames of one tab share its storage, so each keeps to a part under its own name.
const storage = folderIn(sessionStorage, window.name);

const phone = createStandInPhone({
  server: { baseURL: `${location.origin}/api` },
  push: createSocketPush(location.origin),
  storage,
});
rememberSwitches(phone, folderIn(storage, 'switches'));
window.standInPhone = phone;

// On by default on phones, where it takes hidden screens out of reach.
enableScreens();
adoptAppColors();
createRoot(elementById('app')).render(<App services={phone.services} />);
createRoot(elementById('system')).render(
  <>
    <SystemBars offline={phone.offline} />
    <NoticeBanner notifier={phone.notifier} />
  </>,
);
