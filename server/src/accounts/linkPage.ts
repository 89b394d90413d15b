import { Router } from 'express';
import helmet from 'helmet';
import { appLinkFor, LINK_MINUTES } from '../../../core/signIn';
import { letterAsHtml } from '../mail/letter';

const PAGE = letterAsHtml(
  {
    title: 'Continue in Keygreet',
    paragraphs: [
      'The app should open by itself. If it doesn’t, open this link on the phone that has Keygreet.',
    ],
    action: { label: 'Open Keygreet', url: appLinkFor('') },
    footnote: `A sign-in link works once, and for ${LINK_MINUTES} minutes.`,
  },
  'link.js',
);

const SCRIPT = /* js */ `
  const button = document.getElementById('action');
  const token = new URLSearchParams(location.hash.slice(1)).get('token');
  if (token) {
    button.href += encodeURIComponent(token);
    button.click();
  } else {
    button.previousElementSibling.textContent =
      'This link is incomplete. Ask for a new one in the app.';
    button.remove();
  }
`;

// Helmet's default would send a phone to https for the script of an http PUBLIC_URL.
const POLICY = helmet({
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});

/**
 * Where a mailed link lands. Its token is in the fragment, so it never reaches
 * a server's log, and a mail scanner that opens the page spends nothing.
 */
export const linkPage = Router()
  .get('/auth/link', POLICY, (_request, response) => response.send(PAGE))
  .get('/auth/link.js', (_request, response) =>
    response.type('js').send(SCRIPT),
  );
