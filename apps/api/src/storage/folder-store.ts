import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, relative, resolve, sep } from 'node:path';
import type { ObjectStore } from './object-store.ts';

/** Files are written in this folder and then renamed, so that a crash's leavings are easily found. */
const UNFINISHED = '.unfinished/';
/** Another process may still be writing a younger one. */
const ABANDONED_AFTER_MS = 60 * 60_000;

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** A new name outlives a power cut only once its folder is flushed. Windows has no such call. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

const makeFolder = (path: string) => mkdir(path, { recursive: true, mode: 0o700 });

export function createFolderStore(dir: string): ObjectStore {
  const root = resolve(dir);
  const unfinishedFolder = join(root, UNFINISHED);

  function pathOf(key: string): string {
    const path = resolve(root, key);
    if (!`${path}${sep}`.startsWith(join(root, sep))) throw new Error(`${key} is not a valid key.`);
    return path;
  }

  return {
    async put(key, bytes) {
      const path = pathOf(key);
      const firstMade = await makeFolder(dirname(path));
      await makeFolder(unfinishedFolder);
      const unfinished = join(unfinishedFolder, randomUUID());
      try {
        await writeFile(unfinished, bytes, { flush: true, mode: 0o600 });
        await rename(unfinished, path);
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      for (let made = path; made.length >= (firstMade ?? path).length; made = dirname(made)) {
        await flushFolder(dirname(made));
      }
    },

    get: async (key) => readFile(pathOf(key)).catch(nullIfMissing),

    remove: async (key) => rm(pathOf(key), { force: true }),

    async list(prefix) {
      const folder = pathOf(prefix.slice(0, prefix.lastIndexOf('/') + 1));
      const options = { recursive: true, withFileTypes: true } as const;
      const entries = await readdir(folder, options).catch(nullIfMissing);
      return (entries ?? [])
        .filter((entry) => entry.isFile())
        .map((entry) => relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
        .filter((key) => key.startsWith(prefix) && !key.startsWith(UNFINISHED))
        .sort();
    },

    async removeUnfinished() {
      for (const name of (await readdir(unfinishedFolder).catch(nullIfMissing)) ?? []) {
        const path = join(unfinishedFolder, name);
        const file = await stat(path).catch(nullIfMissing);
        if (file && file.mtimeMs < Date.now() - ABANDONED_AFTER_MS) await rm(path, { force: true });
      }
    },
  };
}
