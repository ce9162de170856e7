// Builds the release bundles for iOS, Android and the web into dist/, and fails if one contains development code.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {build} from 'vite';

const HERMESC_DIRECTORIES = {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
// The Linux compiler is built for x86-64 only; other processors run it through QEMU.
const HERMESC_COMMAND =
  process.platform === 'linux' && process.arch !== 'x64' ? ['qemu-x86_64', HERMESC] : [HERMESC];
const FORBIDDEN_DIRECTORIES = ['dev', 'src/testing'].map(directory => path.resolve(directory) + path.sep);

function runCommand([program, ...args]) {
  execFileSync(program, args, {stdio: 'inherit'});
}

function checkSources(target, sourcePaths) {
  const absolutePaths = sourcePaths.map(sourcePath => path.resolve(sourcePath));
  if (!absolutePaths.includes(path.resolve('src/App.jsx'))) {
    throw new Error(`The source list of the ${target} bundle lacks src/App.jsx`);
  }
  const forbiddenPaths = absolutePaths.filter(sourcePath =>
    FORBIDDEN_DIRECTORIES.some(directory => sourcePath.startsWith(directory)),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${target} bundle contains development code: ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${target}: ${sourcePaths.length} modules, none from dev/`);
}

function bundlePhoneApp(platform) {
  const bundlePath = `dist/${platform}/index.bundle`;
  mkdirSync(path.dirname(bundlePath), {recursive: true});
  const options = `--platform ${platform} --dev false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  runCommand(['react-native', 'bundle', ...options.split(' ')]);
  runCommand([...HERMESC_COMMAND, '-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
  checkSources(platform, JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources);
}

async function bundleWebApp() {
  const {output} = await build({root: 'web', configFile: 'vite.config.mjs'});
  checkSources(
    'web',
    output.flatMap(file => file.moduleIds ?? []),
  );
}

bundlePhoneApp('ios');
bundlePhoneApp('android');
await bundleWebApp();
