// Builds both release bundles, compiles them to Hermes bytecode, and checks what they contain.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^(dev|test|e2e|node_modules\/react-native-web)\//;
const COMPILER_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const compilerPath = `node_modules/hermes-compiler/hermesc/${COMPILER_DIRECTORIES[process.platform]}/hermesc`;

function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  execFileSync('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const relativeSources = sources.map(source => path.relative('.', source));
  const forbiddenSources = relativeSources.filter(source => FORBIDDEN_SOURCE.test(source));
  if (!relativeSources.includes('src/App.tsx')) {
    throw new Error(`the source map of the ${platform} bundle does not list src/App.tsx`);
  }
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} release bundle contains ${forbiddenSources.join(', ')}`);
  }

  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath]);
  const megabytes = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pathloom-bundles-'));
try {
  checkBundle('android', outputDirectory);
  checkBundle('ios', outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
