import type { Command } from 'commander';
import type { User } from '../../../core/api/accounts';
import { email, id } from '../../../core/api/fields';
import { addStaff, removeStaff } from '../accounts/staff';
import { readAs } from './input';
import { facts } from './output';
import { run } from './run';

export function staffCommands(program: Command): void {
  const staff = program
    .command('staff')
    .description('the people who work a partner’s counter');

  staff
    .command('add')
    .description('make an address staff, creating its account if it has none')
    .argument('<email>', 'where their sign-in link will go', readAs(email))
    .requiredOption('--partner <id>', 'from "partners list"', readAs(id))
    .action((address: string, options: { partner: string }, command: Command) =>
      run(command, {
        work: (db) => addStaff(db, address, options.partner),
        text: userFacts,
      }),
    );

  staff
    .command('remove')
    .description('take the counter away, leaving an owner’s account')
    .argument('<email>', 'the account’s address', readAs(email))
    .action((address: string, _options, command: Command) =>
      run(command, { work: () => removeStaff(address), text: userFacts }),
    );
}

function userFacts(user: User): string {
  return facts({
    Account: user.email,
    Role: user.partner ? `staff of ${user.partner.name}` : 'owner',
    'Signs in': user.hasPassword
      ? 'with a password, or by link'
      : 'by asking the app for a link',
  });
}
