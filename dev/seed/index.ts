import { DateTime } from 'luxon';
import { NOTICE_EVENTS, NOTIFY_OF_ALL } from '../../core/api/notifications';
import type { PlanName } from '../../core/api/plans';
import { startSubscription } from '../../core/subscription';
import { Subscription } from '../../server/src/db/models';
import type { RunningServer } from '../../server/src/start';
import { TEST_LOGINS } from '../logins';
import { apiAs, seededAccount, seededStaff } from './accounts';
import { seedFobs } from './fobs';
import { seedPartners } from './partners';
import { playStory } from './playStory';
import { AGENCY_KEYS, HOST_KEYS, type KeyStory } from './stories';

async function seedOwner(
  server: RunningServer,
  email: string,
  plan: PlanName,
  stories: KeyStory[],
): Promise<void> {
  const { user, created } = await seededAccount(server, email);
  if (!created) return;

  const beforeEveryStory = DateTime.now().minus({ days: 21 }).toJSDate();
  await Subscription.update(startSubscription(plan, beforeEveryStory), {
    where: { ownerId: user.id },
  });

  // Nobody should be told today of what happened weeks ago.
  const silence = Object.fromEntries(
    NOTICE_EVENTS.map((event) => [event, false]),
  );
  const owner = await apiAs(server, user);
  await owner('updateAccount', { notify: silence });
  for (const story of stories) await playStory(server, owner, story);
  await owner('updateAccount', { notify: NOTIFY_OF_ALL });
}

/** Adds whatever sample data is missing, and changes nothing that is there. */
export async function seed(server: RunningServer): Promise<void> {
  await seedPartners();
  await seedFobs();
  await seededStaff(server, 'aurora');
  await seededStaff(server, 'norte');
  await seededAccount(server, TEST_LOGINS.newOwner);
  await seedOwner(server, TEST_LOGINS.host, 'host', HOST_KEYS);
  await seedOwner(server, TEST_LOGINS.agency, 'pro', AGENCY_KEYS);
}
