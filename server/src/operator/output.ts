import columnify from 'columnify';
import { DateTime } from 'luxon';

/** A long list repeats its heading, and one wide cell widens only its own part. */
const ROWS_A_TABLE = 50;

/** Text that can neither steer a terminal nor reverse what is printed after it. */
export function onOneLine(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ').trim();
}

/** One thing, a fact to a row. */
export function facts(rows: Record<string, string>): string {
  const cells = Object.entries(rows).map((row) => row.map(onOneLine));
  return table(cells, { showHeaders: false });
}

/** Many things, one to a row. Each column gives the lines of its cell. */
export function listing<Item>(
  items: Item[],
  columns: Record<string, (item: Item) => string[]>,
): string {
  const rowOf = (item: Item): object =>
    Object.fromEntries(
      Object.entries(columns).map(([heading, lines]) => [
        heading,
        lines(item).map(onOneLine).join('\n'),
      ]),
    );
  const blankRow = {};

  const tables: string[] = [];
  for (let first = 0; first < items.length; first += ROWS_A_TABLE) {
    const part = items.slice(first, first + ROWS_A_TABLE);
    tables.push(
      table(
        part.flatMap((item) => [rowOf(item), blankRow]),
        { preserveNewLines: true },
      ),
    );
  }
  return tables.join('\n').trimEnd();
}

function table(rows: object[], options: columnify.GlobalOptions): string {
  return columnify(rows, { columnSplitter: '   ', ...options })
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n');
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function inUtc(time: Date | string): string {
  return DateTime.fromJSDate(new Date(time))
    .toUTC()
    .toFormat("yyyy-MM-dd HH:mm 'UTC'");
}
