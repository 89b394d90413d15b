import Table from 'cli-table3';
import { DateTime } from 'luxon';

/** A long list repeats its heading, and one wide cell widens only its own part. */
const ROWS_A_TABLE = 50;

const UNCOLOURED = { head: [], border: [] };

/** Text that can neither steer a terminal nor reverse what is printed after it. */
export function onOneLine(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ').trim();
}

/** One thing, a fact to a row. */
export function facts(rows: Record<string, string>): string {
  const table = new Table({ style: { ...UNCOLOURED, compact: true } });
  table.push(...Object.entries(rows).map((row) => row.map(onOneLine)));
  return table.toString();
}

/** Many things, one to a row. Each column gives the lines of its cell. */
export function listing<Item>(
  items: Item[],
  columns: Record<string, (item: Item) => string[]>,
): string {
  const tables: string[] = [];
  for (let first = 0; first < items.length; first += ROWS_A_TABLE) {
    const table = new Table({ head: Object.keys(columns), style: UNCOLOURED });
    for (const item of items.slice(first, first + ROWS_A_TABLE)) {
      table.push(
        Object.values(columns).map((lines) =>
          lines(item).map(onOneLine).join('\n'),
        ),
      );
    }
    tables.push(table.toString());
  }
  return tables.join('\n');
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function inUtc(time: Date | string): string {
  return DateTime.fromJSDate(new Date(time))
    .toUTC()
    .toFormat("yyyy-MM-dd HH:mm 'UTC'");
}
