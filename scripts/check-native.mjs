// Runs autolinking and codegen for both platforms, and checks Android's permissions. None needs a platform SDK.
import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const PLATFORMS = ['android', 'ios'];
const ANDROID_ONLY_PACKAGES = ['react-native-vision-camera-barcode-scanner'];

function getPackageDirectory(packageName) {
  return path.join(PROJECT_ROOT, 'node_modules', packageName);
}

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function hasNativeCode(packageName) {
  const fileNames = readdirSync(getPackageDirectory(packageName));
  return (
    fileNames.some(fileName => fileName.endsWith('.podspec')) ||
    existsSync(path.join(getPackageDirectory(packageName), 'android/src'))
  );
}

function runReactNativeScript(scriptPath, args, environment = {}) {
  const absolutePath = path.join(getPackageDirectory('react-native'), scriptPath);
  return execFileSync(process.execPath, [absolutePath, ...args], {
    cwd: PROJECT_ROOT,
    env: {...process.env, ...environment},
    encoding: 'utf8',
  });
}

function findLinkingErrors(platform, linkedPackages) {
  const expectedPackages = Object.keys(readManifest(PROJECT_ROOT).dependencies)
    .filter(name => name !== 'react-native' && hasNativeCode(name))
    .filter(name => platform === 'android' || !ANDROID_ONLY_PACKAGES.includes(name));
  const missingPackages = expectedPackages.filter(name => !linkedPackages.includes(name));
  const unexpectedPackages = linkedPackages.filter(name => !expectedPackages.includes(name));
  return [
    ...missingPackages.map(name => `package "${name}" is not linked`),
    ...unexpectedPackages.map(name => `package "${name}" must not be linked`),
  ];
}

/** Run codegen in a temporary directory and return the base names of the generated files. */
function runCodegen(platform, autolinkingConfig) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'shoplark-codegen-'));
  try {
    // Codegen reads the linked packages from this file, as it does in a native build.
    const configPath = path.join(outputDirectory, 'build/generated/autolinking/autolinking.json');
    mkdirSync(path.dirname(configPath), {recursive: true});
    writeFileSync(configPath, JSON.stringify(autolinkingConfig));
    runReactNativeScript(
      'scripts/generate-codegen-artifacts.js',
      // Without `--forceOutputPath`, React Native's own specs are written into node_modules.
      [
        '--path',
        PROJECT_ROOT,
        '--targetPlatform',
        platform,
        '--outputPath',
        outputDirectory,
        '--forceOutputPath',
      ],
      // Codegen does not delete its intermediate directories.
      {TMPDIR: outputDirectory},
    );
    return readdirSync(outputDirectory, {recursive: true}).map(filePath => path.basename(filePath));
  } finally {
    rmSync(outputDirectory, {recursive: true, force: true});
  }
}

function findCodegenErrors(linkedPackages, generatedNames) {
  // A module spec yields `<name>.h`; a component spec yields a directory `<name>`.
  return linkedPackages
    .map(name => readManifest(getPackageDirectory(name)).codegenConfig?.name)
    .filter(specName => specName !== undefined)
    .filter(specName => !generatedNames.includes(`${specName}.h`) && !generatedNames.includes(specName))
    .map(specName => `codegen produced no output for spec "${specName}"`);
}

function listPermissions(moduleDirectory) {
  const manifestPath = path.join(moduleDirectory, 'src/main/AndroidManifest.xml');
  const manifest = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return [...manifest.matchAll(/<uses-permission\s[^>]*android:name="([^"]+)"/g)].map(([, name]) => name);
}

/** Gradle merges the permissions of every library into the app, unless the app's manifest removes them. */
function findPermissionErrors(linkedPackages) {
  const appPermissions = listPermissions(path.join(PROJECT_ROOT, 'android/app'));
  return linkedPackages.flatMap(name =>
    listPermissions(path.join(getPackageDirectory(name), 'android'))
      .filter(permission => !appPermissions.includes(permission))
      .map(permission => `package "${name}" adds ${permission}; declare or remove it in AndroidManifest.xml`),
  );
}

const autolinkingConfig = JSON.parse(runReactNativeScript('cli.js', ['config']));

for (const platform of PLATFORMS) {
  const linkedPackages = Object.values(autolinkingConfig.dependencies)
    .filter(dependency => dependency.platforms[platform])
    .map(dependency => dependency.name);
  const errors = [
    ...findLinkingErrors(platform, linkedPackages),
    ...findCodegenErrors(linkedPackages, runCodegen(platform, autolinkingConfig)),
    ...(platform === 'android' ? findPermissionErrors(linkedPackages) : []),
  ];
  if (errors.length > 0) {
    errors.forEach(error => console.error(`${platform}: ${error}`));
    process.exitCode = 1;
  } else {
    console.log(`${platform}: ${linkedPackages.length} packages linked, codegen passed`);
  }
}
