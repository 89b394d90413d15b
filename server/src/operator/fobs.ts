import { randomInt } from 'node:crypto';
import type { Command } from 'commander';
import type { Sequelize } from 'sequelize';
import { typedFobCode, wholeNumberText } from '../../../core/api/fields';
import { addFobs, mintFobs } from '../fobs/mint';
import { releaseFob } from '../fobs/release';
import { readAs } from './input';
import { counted, onOneLine } from './output';
import { run } from './run';

const MAX_MINTED = 100_000;

const readFob = readAs(typedFobCode);

export function fobCommands(program: Command): void {
  const fobs = program
    .command('fobs')
    .description('the coded tags that owners put on keys');

  fobs
    .command('mint')
    .description('make new fobs, ready to be linked')
    .argument(
      '<count>',
      `from 1 to ${MAX_MINTED}`,
      readAs(wholeNumberText(1, MAX_MINTED)),
    )
    .option('--sheet <file.pdf>', 'write their labels to this new file, for A4')
    .action((count: number, { sheet }: { sheet?: string }, command: Command) =>
      run(command, {
        work: (db) => mint(db, count, sheet),
        text: (codes) =>
          codesThen('Minted', codes) +
          (sheet ? ` Print ${sheet} at actual size.` : ''),
      }),
    );

  fobs
    .command('add')
    .description('register fobs that are printed already')
    .argument(
      '<code...>',
      'like KG-7HQ2-M4RD',
      (typed, earlier: string[] = []) => [...earlier, readFob(typed)],
    )
    .action((codes: string[], _options, command: Command) =>
      run(command, {
        work: (db) => addFobs(db, codes),
        text: (added) => codesThen('Registered', added),
      }),
    );

  fobs
    .command('release')
    .description(
      'take a fob off its counter, with no movement; its key counts as with its owner',
    )
    .argument('<code>', 'like KG-7HQ2-M4RD', readFob)
    .action((code: string, _options, command: Command) =>
      run(command, {
        work: (db) => releaseFob(db, code),
        text: ({ name }) => onOneLine(`Released ${code} from ${name}.`),
        json: () => [code],
      }),
    );
}

async function mint(
  db: Sequelize,
  count: number,
  sheet?: string,
): Promise<string[]> {
  if (sheet === undefined) return mintFobs({ db, randomInt }, count);
  // The PDF libraries are slow to load, and no other command needs them.
  const { mintWithSheet } = await import('../fobs/mintWithSheet');
  return mintWithSheet({ db, randomInt }, count, sheet);
}

function codesThen(verb: string, codes: string[]): string {
  return `${codes.join('\n')}\n${verb} ${counted(codes.length, 'fob')}.`;
}
