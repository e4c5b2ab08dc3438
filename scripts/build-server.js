import { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { root, step } from './steps.js';

// The package depends only on what holds native code. The rest is bundled, at its locked version.
const { dependencies, optionalDependencies } = JSON.parse(readFileSync(join(root, 'package.json')));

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
      entryPoints: ['apps/api/src/main.ts'],
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: [...Object.keys({ ...dependencies, ...optionalDependencies }), 'pg-native'],
      banner: { js: banner },
      metafile: true,
      write: false,
    });
    // Renamed into place, so that a server starting just now never reads half a file.
    const unfinished = join(root, `dist/.dogear-${process.pid}.js`);
    mkdirSync(join(root, 'dist'), { recursive: true });
    writeFileSync(unfinished, outputFiles[0].contents, { mode: 0o755 });
    renameSync(unfinished, join(root, 'dist/dogear.js'));
    const licences = licencesOf(Object.keys(metafile.inputs));
    writeFileSync(join(root, 'dist/licences.txt'), licences.join('\n'));
  },
);
