import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { missingDogName } from '@dogear/domain';
import { demoLogins } from './demo/logins.ts';
import * as fake from './fake/index.ts';

// After `npm run build`: fails if a login or the fake from this folder is in anything that ships.

process.chdir(join(import.meta.dirname, '..'));

const output = (command: string) => execSync(command, { encoding: 'utf8' }).trim();

const sourceOf = (paths: string) =>
  output(`git ls-files -- ${paths}`)
    .split('\n')
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');

const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

function quotedIn(source: string, pattern: RegExp): string[] {
  const found = [...source.matchAll(pattern)].flatMap(([, text]) => text ?? []);
  if (found.length === 0) throw new Error(`Nothing in dev/ matches ${pattern} any more.`);
  return found;
}

const product = sourceOf('apps/api/src apps/mobile packages ":!*.test.*" ":!*/test/*"');
const sentencesOfFake = quotedIn(sourceOf('dev/fake ":!*.test.*"'), /'([A-Z][^'\n]{20,}\.)'/g);
const forbidden = new Set([
  ...Object.values(demoLogins).flatMap(({ email, password }) => [email, password]),
  ...quotedIn(sourceOf('"dev/*.ts" ":!*.test.*"'), /password: '([\w -]{8,})'/g),
  ...Object.keys(fake),
  ...sentencesOfFake.filter((sentence) => !product.includes(sentence)),
]);

const [packed] = JSON.parse(output('npm pack --dry-run --json --ignore-scripts'));
const shipped: Record<string, string[]> = {
  'The iOS bundle': filesUnder('dist/phones/_expo/static/js/ios'),
  'The Android bundle': filesUnder('dist/phones/_expo/static/js/android'),
  'The web build': filesUnder('dist/web'),
  'The package': packed.files.map(({ path }: { path: string }) => path),
};

for (const [name, paths] of Object.entries(shipped)) {
  const files = paths.map((path) => readFileSync(path));
  // Hermes keeps a string that is not ASCII as UTF-16.
  const holds = (text: string) =>
    files.some((file) => file.includes(text) || file.includes(Buffer.from(text, 'utf16le')));
  if (!holds(missingDogName)) throw new Error(`${name} cannot be searched for text.`);
  const found = [...forbidden].filter(holds);
  if (found.length > 0) throw new Error(`${name} holds ${JSON.stringify(found)}.`);
  console.log(`${name} holds none of ${forbidden.size} strings from dev/.`);
}
