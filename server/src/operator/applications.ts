import type { Command } from 'commander';
import { id } from '../../../core/api/fields';
import type { Premises } from '../partners/directory';
import {
  approveApplication,
  listApplications,
  rejectApplication,
  type Application,
  type Approval,
} from '../partners/review';
import { readAs } from './input';
import { inUtc, listing } from './output';
import { partnerFacts, premisesOptions } from './partnerDetails';
import { run } from './run';

export function applicationCommands(program: Command): void {
  const applications = program
    .command('applications')
    .description('businesses that ask to become partners');

  applications
    .command('list')
    .description('list every application, the pending ones last')
    .action((_options, command: Command) =>
      run(command, { work: listApplications, text: applicationListing }),
    );

  const approve = applications
    .command('approve')
    .description(
      'make the business a partner, and its contact staff if that address has no account yet',
    )
    .argument('<id>', 'from "applications list"', readAs(id))
    .action((applicationId: string, premises: Premises, command: Command) =>
      run(command, {
        work: (db) => approveApplication(db, applicationId, premises),
        text: approvalText,
        json: ({ partner, contactMadeStaff }) => ({
          ...partner,
          contactMadeStaff,
        }),
      }),
    );
  for (const option of premisesOptions())
    approve.addOption(option.makeOptionMandatory());

  applications
    .command('reject')
    .description('turn an application down, without telling its contact')
    .argument('<id>', 'from "applications list"', readAs(id))
    .action((applicationId: string, _options, command: Command) =>
      run(command, {
        work: (db) => rejectApplication(db, applicationId),
        text: (application) => applicationListing([application]),
      }),
    );
}

function applicationListing(applications: Application[]): string {
  if (applications.length === 0) return 'No applications yet.';
  return listing(applications, {
    Application: (each) => [each.id, inUtc(each.createdAt), each.status],
    Business: (each) => [
      each.businessName,
      each.city,
      ...each.hours.split('; '),
    ],
    Contact: (each) => [each.contactEmail, each.contactPhone],
  });
}

function approvalText({
  partner,
  contactEmail,
  contactMadeStaff,
}: Approval): string {
  // The address is a stranger's text, so it stays out of the command to paste.
  const staff = contactMadeStaff
    ? `${contactEmail} is now its staff, and signs in by asking the app for a link.`
    : `${contactEmail} already has an account, and was not made staff.\nTo staff the counter, run: staff add <email> --partner ${partner.id}`;
  return `${partnerFacts(partner)}\n${staff}`;
}
