import type { Key } from '../../../core/api/keys';
import { partnerFor } from '../../../core/codes';
import { standingOf } from '../../components/keys/standing';

/** Without case, accents or dashes, so that "cafe" finds Café and "7hq2m4" a fob. */
const plain = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|-/g, '')
    .toLowerCase();

function matches(key: Key, words: string[]): boolean {
  const text = plain([key.label, key.fobCode, partnerFor(key)?.name].join(' '));
  return words.every((word) => text.includes(word));
}

/** The keys that have every word of `search`, in their order, but overdue ones first. */
export function arrangeKeys(keys: Key[], search: string, now: Date): Key[] {
  const words = plain(search).split(/\s+/);
  const found = keys.filter((key) => matches(key, words));
  const overdue = found.filter((key) => standingOf(key, now) === 'overdue');
  return [...new Set([...overdue, ...found])];
}
