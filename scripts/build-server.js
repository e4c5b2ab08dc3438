import { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { root, step } from './steps.js';

// The package depends only on what holds native code. The rest is bundled, at its locked version.
const { dependencies, optionalDependencies } = JSON.parse(readFileSync(join(root, 'package.json')));

// Libraries ask for these only when they are used in ways that the server does not use them.
const neverLoaded = [
  'pg-native',
  '@fastify/ajv-compiler',
  '@fastify/fast-json-stringify-compiler',
  'light-my-request',
];

/** One character beyond Latin-1 doubles the text's size in memory, and esbuild leaves them in regexes. */
const inAscii = (code) =>
  code.replace(/[^\0-~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

// Bundled CommonJS libraries expect these two.
const banner = `#!/usr/bin/env node
const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

function licencesOf(sourceFiles) {
  const folders = sourceFiles.flatMap(
    (path) => path.match(/.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
  );
  return [...new Set(folders)].sort().flatMap((folder) =>
    readdirSync(join(root, folder))
      .filter((name) => /^licen[cs]e/i.test(name))
      .map((name) => `# ${folder}\n\n${readFileSync(join(root, folder, name))}`),
  );
}

await step(
  {
    title: 'Building the server.',
    inputs: ['package.json', 'package-lock.json', 'scripts', 'apps/api/src', 'packages/domain/src'],
    stamp: 'dist/.server-built',
  },
  async () => {
    const { outputFiles, metafile } = await build({
      absWorkingDir: root,
      entryPoints: ['apps/api/src/main.ts', 'apps/api/src/dogear.ts'],
      outdir: 'dist',
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: [...Object.keys({ ...dependencies, ...optionalDependencies }), ...neverLoaded],
      // Node holds the program's text in memory. Names stay, for the sake of stack traces.
      minifyWhitespace: true,
      lineLimit: 200,
      banner: { js: banner },
      metafile: true,
      write: false,
    });
    mkdirSync(join(root, 'dist'), { recursive: true });
    for (const { path, text } of outputFiles) {
      // Renamed into place, so that a server starting just now never reads half a file.
      const unfinished = join(root, `dist/.dogear-${process.pid}.js`);
      writeFileSync(unfinished, inAscii(text), { mode: 0o755 });
      renameSync(unfinished, path);
    }
    const licences = licencesOf(Object.keys(metafile.inputs));
    writeFileSync(join(root, 'dist/licences.txt'), licences.join('\n'));
  },
);
