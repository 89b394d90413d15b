import type { Command } from 'commander';
import { email, text } from '../../../core/api/fields';
import {
  planName,
  planStatus,
  type Plan,
  type PlanName,
} from '../../../core/api/plans';
import { PLANS } from '../../../core/plans';
import { setPlan } from '../plans/changePlan';
import { readAs } from './input';
import { facts, inUtc } from './output';
import { run } from './run';

const inAnyCase = text().trim().toLowerCase();

export function planCommands(program: Command): void {
  program
    .command('plans')
    .description('owners’ plans')
    .command('set')
    .description('give an owner a plan that renews monthly until it is changed')
    .argument('<email>', 'the owner’s address', readAs(email))
    .argument(
      '<plan>',
      'free, flexible, host or pro; a change starts a new period',
      readAs(inAnyCase.pipe(planName)),
    )
    .option(
      '--status <status>',
      'active, past_due (no new codes) or canceled (Free once the period ends)',
      readAs(inAnyCase.pipe(planStatus)),
      'active',
    )
    .action(
      (
        address: string,
        plan: PlanName,
        { status }: Pick<Plan, 'status'>,
        command: Command,
      ) =>
        run(command, {
          work: (db) => setPlan(db, address, { plan, status }),
          text: planFacts,
        }),
    );
}

function planFacts(plan: Plan): string {
  const { transactionsUsed, transactionsHeld, transactionLimit } = plan;
  const limit =
    transactionLimit === null ? 'no limit' : `limit ${transactionLimit}`;
  return facts({
    Plan: PLANS[plan.plan].title,
    Status: plan.status.replace('_', ' '),
    Period: `${inUtc(plan.periodStart)} to ${inUtc(plan.periodEnd)}`,
    Keys: `${plan.keysUsed} of ${plan.keyLimit}`,
    Transactions: `${transactionsUsed} used, ${transactionsHeld} held by codes, ${limit}`,
  });
}
