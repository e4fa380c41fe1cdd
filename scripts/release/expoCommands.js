import { spawnSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];

function runExpo(args, workingDirectory) {
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(`expo ${args[0]} exited with status ${status}\n${stdout}${stderr}`);
  }
}

export function exportBundles(outputDirectory) {
  const args = ['export', '--platform', 'android', '--platform', 'ios', '--source-maps'];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  runExpo([...args, '--output-dir', outputDirectory], ROOT_DIRECTORY);
}

/** Works on a copy, because prebuild edits package.json and replaces android/ and ios/. */
export function generateNativeProjects(projectDirectory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);
}
