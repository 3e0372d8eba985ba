// Builds the iOS and Android release bundles into build/, compiles them with Hermes, and checks
// their size and that they contain no development code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './serverEnvironment.mjs';

const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^(dev|e2e|test)\/|^src\/.*\.test\.jsx?$/;
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runCommand = (command, commandArguments) =>
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

function buildBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundleFile = path.join(outputDirectory, 'index.bundle');
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = `${bundleFile}.hbc`;
  rmSync(outputDirectory, { force: true, recursive: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand('react-native', [
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundleFile, '--sourcemap-output', sourceMapFile],
    ...['--assets-dest', outputDirectory],
  ]);
  // The flags of the native release builds.
  runCommand(
    path.join('node_modules', 'hermes-compiler', 'hermesc', HERMES_COMPILERS[process.platform]),
    ['-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecodeFile, bundleFile],
  );

  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8'));
  return {
    modules: sources.map((source) => path.relative(ROOT_DIRECTORY, source)),
    bytecodeBytes: statSync(bytecodeFile).size,
  };
}

const formatMegabytes = (bytes) => `${(bytes / 1_000_000).toFixed(2)} MB`;

for (const platform of ['ios', 'android']) {
  const { modules, bytecodeBytes } = buildBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(bytecodeBytes)} of Hermes bytecode, ${modules.length} modules`,
  );

  for (const module of modules.filter((file) => DEVELOPMENT_MODULE_PATTERN.test(file))) {
    console.error(`${platform}: the release bundle contains the development module ${module}`);
    process.exitCode = 1;
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    console.error(`${platform}: the bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
    process.exitCode = 1;
  }
}
