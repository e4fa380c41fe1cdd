import { getDirectories, getStorageQuotaBytes, resolveOperatorPath } from './config.js';
import { assertNoOlderServer, vacuumDatabases, withDatabase } from './repositories/database.js';
import { iterateReports } from './repositories/reports.js';
import { changeEmailAsOperator } from './services/account/emailChange.js';
import { createBackup } from './services/backups/createBackup.js';
import { deleteReplacedData } from './services/backups/replacedData.js';
import { restoreBackup } from './services/backups/restoreBackup.js';
import { grantPremium } from './services/entitlements.js';
import { transferChildByEmail } from './services/family/transfers.js';
import { verifyAllFiles } from './services/media/verification.js';
import { closeReport, exportReport, formatReportLine } from './services/reports/reportReview.js';

// The backup or restore completed, but lacks some media files.
const INCOMPLETE_EXIT_CODE = 3;

const config = getDirectories(process.env);
const { dataDirectory } = config;

function resolvePath(typedPath) {
  return resolveOperatorPath(process.env, typedPath);
}

/** Prints each file that is not intact, and exits with 1 if any needs repair. */
async function verifyMedia(database) {
  const counts = { intact: 0, missing: 0, damaged: 0, uncleanable: 0, unreferenced: 0 };
  for await (const { path, status } of verifyAllFiles({ database, config })) {
    counts[status] += 1;
    if (status !== 'intact') console.log(`${status} ${path}`);
  }
  const totals = Object.entries(counts).map(([status, count]) => `${count} ${status}`);
  console.log(`Files: ${totals.join(', ')}.`);
  if (counts.missing + counts.damaged > 0) process.exitCode = 1;
}

function printReports(database) {
  for (const report of iterateReports(database)) console.log(formatReportLine(database, report));
}

function warnAboutPaths(label, mediaPaths) {
  for (const mediaPath of mediaPaths) console.warn(`${label}: ${mediaPath}`);
}

const COMMANDS = [
  {
    name: 'change-email',
    parameters: ['<email>', '<new email>'],
    async runCommand(email, newEmail) {
      await withDatabase(dataDirectory, (database) =>
        changeEmailAsOperator(database, { email, newEmail }),
      );
      console.log(`Changed ${email} to ${newEmail}.`);
    },
  },
  {
    name: 'grant-premium',
    parameters: ['<email>', '<YYYY-MM-DD>'],
    async runCommand(email, date) {
      await withDatabase(dataDirectory, (database) => grantPremium(database, { email, date }));
      console.log(`Granted Premium to ${email} through ${date}.`);
    },
  },
  {
    name: 'transfer-child',
    parameters: ['<email>', '<child name or ID>', '<new email>'],
    async runCommand(email, child, newEmail) {
      const storageQuotaBytes = getStorageQuotaBytes(process.env);
      const { id } = await withDatabase(dataDirectory, (database) =>
        transferChildByEmail(
          { database, config: { storageQuotaBytes }, getNowMs: Date.now },
          { email, child, newEmail },
        ),
      );
      console.log(`Transferred child ${id} to ${newEmail}.`);
    },
  },
  {
    name: 'list-reports',
    parameters: [],
    runCommand: () => withDatabase(dataDirectory, printReports),
  },
  {
    name: 'show-report',
    parameters: ['<id>', '<picture.jpg>'],
    async runCommand(id, imagePath) {
      await withDatabase(dataDirectory, async (database) => {
        console.log(await exportReport(database, id, resolvePath(imagePath)));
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
      const result = await createBackup(config, resolvePath(directory));
      warnAboutPaths('Missing or damaged, earlier copy kept', result.retainedPaths);
      warnAboutPaths('Missing or damaged, not backed up', result.missingPaths);
      console.log(`Backed up ${dataDirectory} to ${directory}.`);
      console.log(`Media files copied: ${result.copiedCount}.`);
      if (result.missingPaths.length > 0) process.exitCode = INCOMPLETE_EXIT_CODE;
    },
  },
  {
    name: 'restore-backup',
    parameters: ['<directory>'],
    async runCommand(directory) {
      const result = await restoreBackup(config, resolvePath(directory));
      warnAboutPaths('Missing or damaged, not restored', result.missingPaths);
      console.log(`Restored ${dataDirectory} from ${directory}.`);
      console.log(`Any replaced databases are in ${result.replacedDirectory}.`);
      console.log(
        `Unreferenced media files kept: ${result.unreferencedCount}, listed in ${result.listPath}.`,
      );
      console.log('Run delete-replaced-data when you no longer need them.');
      if (result.missingPaths.length > 0) process.exitCode = INCOMPLETE_EXIT_CODE;
    },
  },
  {
    name: 'delete-replaced-data',
    parameters: [],
    async runCommand() {
      const queuedCount = await withDatabase(dataDirectory, (database) =>
        deleteReplacedData({ database, config }),
      );
      console.log(
        `Deleted the replaced databases. Media files queued for deletion: ${queuedCount}.`,
      );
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
  assertNoOlderServer(dataDirectory);
  await command.runCommand(...commandArguments);
} catch (error) {
  console.error(`${commandName} failed: ${error.message}`);
  process.exitCode = 1;
}
