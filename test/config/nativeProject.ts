import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

/** Runs `expo prebuild` in a temporary directory before the tests of the calling file. */
export function setUpNativeProject(platform: 'android' | 'ios') {
  let projectRoot: string;

  function runExpoBinary(name: 'cli' | 'autolinking', args: string[]) {
    const binaryPath = path.join(REPOSITORY_ROOT, 'node_modules/expo/bin', name);
    return execFileSync(process.execPath, [binaryPath, ...args], {
      cwd: projectRoot,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // The CLI keeps its state and caches under these directories.
        HOME: projectRoot,
        TMPDIR: projectRoot,
      },
    });
  }

  beforeAll(() => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'fennel-prebuild-'));
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
    }
    symlinkSync(
      path.join(REPOSITORY_ROOT, 'node_modules'),
      path.join(projectRoot, 'node_modules'),
      'junction',
    );
    runExpoBinary('cli', ['prebuild', '--no-install', '--platform', platform]);
  });

  afterAll(() => rmSync(projectRoot, { recursive: true }));

  const resolvePath = (filePath: string) => path.resolve(projectRoot, platform, filePath);

  return {
    resolvePath,
    readText: (filePath: string) => readFileSync(resolvePath(filePath), 'utf8'),
    readXml: (filePath: string) => XML.parseXMLAsync(readFileSync(resolvePath(filePath), 'utf8')),
    runAutolinking: (...args: string[]) =>
      JSON.parse(runExpoBinary('autolinking', [...args, '--json'])),
  };
}
