import { getDataDirectory, getDirectories, resolveOperatorPath } from './config.js';
import { vacuumDatabases, withDatabase } from './repositories/database.js';
import { iterateReports } from './repositories/reports.js';
import { createBackup, restoreBackup } from './services/backups.js';
import { grantPremium } from './services/entitlements.js';
import { verifyAllFiles } from './services/media/verification.js';
import { closeReport, exportReport, formatReportLine } from './services/reportReview.js';

const dataDirectory = getDataDirectory(process.env);

function resolvePath(typedPath) {
  return resolveOperatorPath(process.env, typedPath);
}

/** Prints each file that is not intact, and exits with 1 if any needs repair. */
async function verifyMedia(database) {
  const counts = { intact: 0, missing: 0, damaged: 0, uncleanable: 0 };
  const config = getDirectories(process.env);
  for await (const { path, status } of verifyAllFiles({ database, config })) {
    counts[status] += 1;
    if (status !== 'intact') console.log(`${status} ${path}`);
  }
  const totals = Object.entries(counts).map(([status, count]) => `${count} ${status}`);
  console.log(`Files: ${totals.join(', ')}.`);
  if (counts.missing + counts.damaged > 0) process.exitCode = 1;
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
        for (const report of iterateReports(database)) {
          console.log(formatReportLine(database, report));
        }
      });
    },
  },
  {
    name: 'show-report',
    parameters: ['<id>', '<picture.jpg>'],
    async runCommand(id, picturePath) {
      await withDatabase(dataDirectory, async (database) => {
        console.log(await exportReport(database, id, resolvePath(picturePath)));
      });
    },
  },
  {
    name: 'delete-report',
    parameters: ['<id>'],
    async runCommand(id) {
      await withDatabase(dataDirectory, (database) => closeReport(database, id));
      console.log(`Deleted report ${id}.`);
    },
  },
  {
    name: 'create-backup',
    parameters: ['<directory>'],
    async runCommand(directory) {
      await createBackup(dataDirectory, resolvePath(directory));
      console.log(`Backed up ${dataDirectory} to ${directory}.`);
    },
  },
  {
    name: 'restore-backup',
    parameters: ['<directory>'],
    async runCommand(directory) {
      await restoreBackup(dataDirectory, resolvePath(directory));
      console.log(`Restored ${dataDirectory} from ${directory}.`);
    },
  },
  {
    name: 'verify-media',
    parameters: [],
    runCommand: () => withDatabase(dataDirectory, verifyMedia),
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
