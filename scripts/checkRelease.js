import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './release/androidProject.js';
import { checkBundle } from './release/bundle.js';
import { exportBundles, generateNativeProjects } from './release/expoCommands.js';
import { checkIosProject } from './release/iosProject.js';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'minnebo-release-'));
try {
  const projectDirectory = path.join(temporaryDirectory, 'project');
  generateNativeProjects(projectDirectory);
  await checkAndroidProject(path.join(projectDirectory, 'android'));
  console.log('android: permissions, backup rules and configChanges are as expected');
  checkIosProject(path.join(projectDirectory, 'ios'));
  console.log('ios: permission texts, background modes and the scene manifest are as expected');

  const outputDirectory = path.join(temporaryDirectory, 'bundles');
  exportBundles(outputDirectory);
  for (const platform of ['android', 'ios']) {
    const { fileName, byteCount, moduleCount } = checkBundle(outputDirectory, platform);
    console.log(`${platform}: ${fileName} has ${moduleCount} modules in ${byteCount} bytes`);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
