// Exports the iOS and Android release bundles, and fails if either contains development code or data.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getPorts, HOST, PROJECT_ID } from '../environment';
import { BUILD_DIRECTORY, runProcess, runTool, ToolError } from './processes';
import { TEST_LOGINS } from '../samples/sample-users';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'release');
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|catalogue|functions)\//;
const FORBIDDEN_STRINGS = [
  PROJECT_ID,
  ...TEST_LOGINS.map(({ email }) => email),
  ...Object.values(getPorts(0)).map((port) => `${HOST}:${port}`),
];

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const readFiles = (extension: string) =>
    readdirSync(directory)
      .filter((name) => name.endsWith(extension))
      .map((name) => readFileSync(path.join(directory, name), 'utf8'));
  const code = readFiles('.js').join('\n');
  const sources = readFiles('.map').flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources);
  if (!sources.some((source) => /^\/?src\/app\//.test(source))) {
    throw new ToolError(`The ${platform} source map lists no file under src/app.`);
  }

  const violations = [
    ...sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    ...FORBIDDEN_STRINGS.filter((text) => code.includes(text)),
  ];
  if (violations.length > 0) throw new ToolError(`The ${platform} bundle contains: ${violations.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

runTool(async () => {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runProcess('expo', [
    'export',
    ...platformArgs,
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  PLATFORMS.forEach(checkBundle);
});
