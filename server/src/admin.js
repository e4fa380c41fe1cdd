import path from 'node:path';
import { getDataDirectory } from './config.js';
import { vacuumDatabases, withDatabase } from './repositories/database.js';
import { iterateReports } from './repositories/reports.js';
import { createBackup, restoreBackup } from './services/backups.js';
import { grantPremium } from './services/entitlements.js';
import { formatReport } from './services/reports.js';

const dataDirectory = getDataDirectory(process.env);

/** `npm run -w` changes the working directory, and keeps the operator's in INIT_CWD. */
function resolveDirectory(directory) {
  return path.resolve(process.env.INIT_CWD ?? '.', directory);
}

const COMMANDS = [
  {
    name: 'grant-premium',
    parameters: ['<email>', '<YYYY-MM-DD>'],
    async runCommand(email, date) {
      await withDatabase(dataDirectory, (database) => grantPremium(database, { email, date }));
      console.log(`Granted Premium to ${email} through ${date}.`);
    },
  },
  {
    name: 'list-reports',
    parameters: [],
    async runCommand() {
      await withDatabase(dataDirectory, (database) => {
        for (const report of iterateReports(database)) console.log(formatReport(report));
      });
    },
  },
  {
    name: 'create-backup',
    parameters: ['<directory>'],
    async runCommand(directory) {
      await createBackup(dataDirectory, resolveDirectory(directory));
      console.log(`Backed up ${dataDirectory} to ${directory}.`);
    },
  },
  {
    name: 'restore-backup',
    parameters: ['<directory>'],
    async runCommand(directory) {
      await restoreBackup(dataDirectory, resolveDirectory(directory));
      console.log(`Restored ${dataDirectory} from ${directory}.`);
    },
  },
  {
    name: 'vacuum-databases',
    parameters: [],
    async runCommand() {
      await withDatabase(dataDirectory, vacuumDatabases);
      console.log(`Vacuumed the databases in ${dataDirectory}.`);
    },
  },
];

function formatUsage() {
  const lines = COMMANDS.map(({ name, parameters }) => `  ${[name, ...parameters].join(' ')}`);
  return ['Usage: npm run admin -w server -- <command>', ...lines].join('\n');
}

const [commandName, ...commandArguments] = process.argv.slice(2);
const command = COMMANDS.find(({ name }) => name === commandName);
if (command?.parameters.length !== commandArguments.length) {
  console.error(formatUsage());
  process.exit(2);
}

try {
  await command.runCommand(...commandArguments);
} catch (error) {
  console.error(`${commandName} failed: ${error.message}`);
  process.exitCode = 1;
}
