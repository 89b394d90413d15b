import { atPartner } from '../../core/partnerTime';
import { AccessCode, Key, Movement } from '../../server/src/db/models';
import type { RunningServer } from '../../server/src/start';
import { apiAs, seededStaff, type Api } from './accounts';
import { unlinkedFob } from './fobs';
import { seededPartner } from './partners';
import type { KeyStory, Moment } from './stories';

const HOUR_MS = 3_600_000;

/**
 * Plays a key's story through the API. The server only ever records the
 * present, so each hand-over is then moved back to its time.
 */
export async function playStory(
  server: RunningServer,
  owner: Api,
  story: KeyStory,
): Promise<void> {
  const partner = await seededPartner(story.home);
  const staff = await apiAs(server, await seededStaff(server, story.home));
  const fobCode = await unlinkedFob(server.context, story.fobCode);
  const key = await owner('addKey', { label: story.label, fobCode });
  await owner('updateKey', { homePartnerId: partner.id }, key.id);

  const now = new Date();
  function dateOf([days, time]: Moment): Date {
    const [hour, minute] = time.split(':').map(Number);
    const day = atPartner(now, partner.timeZone).startOf('day').plus({ days });
    return day.set({ hour, minute }).toJSDate();
  }

  async function confirm(
    codeId: string,
    code: string,
    at: Date,
  ): Promise<void> {
    if (at > now) return;
    await staff('confirmCode', { fobCode, code });
    const validFrom = new Date(Math.floor(at.getTime() / HOUR_MS) * HOUR_MS);
    const expiresAt = new Date(validFrom.getTime() + 4 * HOUR_MS);
    await AccessCode.update(
      { createdAt: validFrom, validFrom, usedAt: at, expiresAt },
      { where: { id: codeId } },
    );
    await Movement.update({ at }, { where: { codeId } });
    await Key.update({ stateSince: at }, { where: { id: key.id } });
  }

  for (const { type, at, back, nickname } of story.handOvers) {
    const end = back ?? at;
    const { id, code, returnCodeId, returnCode } = await owner(
      'issueCode',
      {
        type,
        allowReturn: back !== undefined,
        recipientNickname: nickname,
        validFrom: dateOf(at) < now ? dateOf(at).toISOString() : null,
        expiresAt: dateOf(dateOf(end) > now ? end : [1, '12:00']).toISOString(),
      },
      key.id,
    );
    await confirm(id, code, dateOf(at));
    if (returnCodeId && returnCode) {
      await confirm(returnCodeId, returnCode, dateOf(end));
    }
  }
}
