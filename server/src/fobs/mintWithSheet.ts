import { open, rm, type FileHandle } from 'node:fs/promises';
import { getSystemErrorMap } from 'node:util';
import type { Context } from '../context';
import { labelSheet } from './labelSheet';
import { mintFobs } from './mint';

/** Leaves both the fobs and their sheet of labels, or neither. */
export async function mintWithSheet(
  source: Pick<Context, 'db' | 'randomInt'>,
  count: number,
  path: string,
): Promise<string[]> {
  const file = await createFile(path);
  try {
    return await source.db.transaction(async (transaction) => {
      const codes = await mintFobs(source, count, transaction);
      await file.writeFile(await labelSheet(codes));
      await file.sync();
      return codes;
    });
  } catch (error) {
    await rm(path, { force: true });
    throw error;
  } finally {
    await file.close();
  }
}

/** Never an existing one, which may be the only copy of an earlier batch's labels. */
function createFile(path: string): Promise<FileHandle> {
  return open(path, 'wx').catch((error: NodeJS.ErrnoException) => {
    const cause = getSystemErrorMap().get(error.errno ?? 0)?.[1];
    throw new Error(
      `Can’t write ${path}: ${cause ?? error.message}. No fobs were minted`,
    );
  });
}
