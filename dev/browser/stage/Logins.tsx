import axios from 'axios';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin } from '../../logins';
import type { OpenLink, Side } from './phones';
import { Section } from './Section';

const CHOICES: { login: TestLogin; side: Side; title: string }[] = [
  { login: 'newOwner', side: 'Owner', title: 'New owner' },
  { login: 'auroraStaff', side: 'Counter', title: 'Café Aurora staff' },
  { login: 'host', side: 'Owner', title: 'Host with history' },
  { login: 'norteStaff', side: 'Counter', title: 'Lavandaria Norte staff' },
  { login: 'agency', side: 'Owner', title: 'Agency with 25 keys' },
];

export function Logins({ openLink }: { openLink: OpenLink }): ReactElement {
  async function signIn(side: Side, login: TestLogin): Promise<void> {
    const { data } = await axios.post<{ token: string }>(
      `/backstage/links/${login}`,
    );
    openLink(side, data.token);
  }

  return (
    <Section
      icon={LogIn}
      title="Test logins"
      hint={
        <>
          Click one, or type the password <code>{TEST_PASSWORD}</code>
        </>
      }
    >
      <div className="logins">
        {CHOICES.map(({ login, side, title }) => (
          <button key={login} onClick={() => void signIn(side, login)}>
            <strong>{title}</strong> <small>{TEST_LOGINS[login]}</small>
          </button>
        ))}
      </div>
    </Section>
  );
}
