import type { Command } from 'commander';
import { refuse } from '../../../core/refusals';
import { revokeAllCodes } from '../codes/revokeAll';
import { counted } from './output';
import { run } from './run';

export function codeCommands(program: Command): void {
  program
    .command('codes')
    .description('access codes')
    .command('revoke-all')
    .description('revoke every live code, after CODE_SECRET is lost or leaked')
    .option('--yes', 'confirm that every guest will need a new code')
    .action(({ yes }: { yes?: true }, command: Command) => {
      if (!yes) {
        refuse(
          'invalid',
          'This turns away every guest until their code is replaced. Add --yes to do it',
        );
      }
      return run(command, {
        work: revokeAllCodes,
        text: (revoked) =>
          `Revoked ${counted(revoked, 'code')}. Owners are not notified: ask them to use Replace code.`,
        json: (revoked) => ({ revoked }),
      });
    });
}
