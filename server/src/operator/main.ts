import { Command } from 'commander';

new Command('operator').description('Run Keygreet’s back office').parse();
