import { Command } from 'commander';
import { explainFailure } from '../failure';
import { applicationCommands } from './applications';
import { codeCommands } from './codes';
import { fobCommands } from './fobs';
import { onOneLine } from './output';
import { partnerCommands } from './partners';
import { planCommands } from './plans';
import { staffCommands } from './staff';

const program = new Command('operator')
  .description(
    'Keygreet’s back office. It needs DATABASE_URL, and no other setting.',
  )
  .option('--json', 'print only JSON')
  .configureHelp({ showGlobalOptions: true })
  .configureOutput({
    outputError: (text, write) => write(`${onOneLine(text)}\n`),
  });

fobCommands(program);
partnerCommands(program);
applicationCommands(program);
staffCommands(program);
planCommands(program);
codeCommands(program);

program
  .parseAsync()
  .catch((error: unknown) => program.error(`error: ${explainFailure(error)}`));
