import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPage } from '../../../dev/server/page';

/** Builds the dev page for all workers, and returns the way to clear it away. */
export default async function buildOnce() {
  const folder = await mkdtemp(path.join(tmpdir(), 'keygreet-page-'));
  await buildPage(folder);
  process.env.BUILT_PAGE = folder;
  return () => rm(folder, { recursive: true });
}
