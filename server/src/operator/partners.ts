import type { Command } from 'commander';
import { booleanText, id } from '../../../core/api/fields';
import type { Partner } from '../../../core/api/partners';
import { refuse } from '../../../core/refusals';
import {
  addPartner,
  listPartners,
  updatePartner,
  type NewPartner,
  type PartnerChange,
} from '../partners/directory';
import { readAs } from './input';
import { listing } from './output';
import {
  businessOptions,
  partnerFacts,
  premisesOptions,
  slotsOf,
} from './partnerDetails';
import { run } from './run';

export function partnerCommands(program: Command): void {
  const partners = program
    .command('partners')
    .description('the businesses that hold keys');

  partners
    .command('list')
    .description('list every partner, by city and name')
    .action((_options, command: Command) =>
      run(command, { work: listPartners, text: partnerListing }),
    );

  const add = partners
    .command('add')
    .description('add a partner, which owners can choose at once')
    .action((details: NewPartner, command: Command) =>
      run(command, { work: () => addPartner(details), text: partnerFacts }),
    );

  const update = partners
    .command('update')
    .description('change a partner’s details, or stop it taking keys')
    .argument('<id>', 'from "partners list"', readAs(id))
    .option(
      '--active <true|false>',
      'whether it takes keys and shows in searches',
      readAs(booleanText),
    )
    .action((partnerId: string, change: PartnerChange, command: Command) => {
      if (Object.keys(change).length === 0) {
        refuse(
          'invalid',
          'Name something to change, such as --hours or --active',
        );
      }
      return run(command, {
        work: () => updatePartner(partnerId, change),
        text: partnerFacts,
      });
    });

  for (const options of [businessOptions, premisesOptions]) {
    for (const option of options()) add.addOption(option.makeOptionMandatory());
    for (const option of options()) update.addOption(option);
  }
}

function partnerListing(partners: Partner[]): string {
  if (partners.length === 0) return 'No partners yet.';
  return listing(partners, {
    Partner: (partner) => [partner.name, partner.id],
    Address: ({ address, city }) => [address, city],
    Hours: ({ hours, timeZone }) => [...hours.split('; '), timeZone],
    'Free slots': (partner) => [
      slotsOf(partner),
      partner.active ? '' : 'inactive',
    ],
  });
}
