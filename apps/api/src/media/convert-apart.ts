import { execFile, type ExecFileException } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { Refusal } from '@dogear/domain';
import type Sharp from 'sharp';
import type { Rendition } from './renditions.ts';

/** Largest first: each is made from the one before it. */
const EDGES: Record<Rendition, number> = { image: 2560, thumbnail: 400 };
const UNREADABLE_EXIT = 65;
const CHILD_LIMITS = { timeout: 120_000, maxBuffer: 64 * 1024 * 1024 };

/** Sent to the child as text, so it may use nothing but its arguments. */
async function convert(sharp: typeof Sharp, path: string, edges: typeof EDGES): Promise<string> {
  const jpegs: Record<string, string> = {};
  let source: string | Buffer = path;
  for (const [rendition, edge] of Object.entries(edges)) {
    // Many phones write JPEGs that raise harmless warnings, so only errors count.
    source = await sharp(source, { autoOrient: true, failOn: 'error' })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
    jpegs[rendition] = source.toString('base64');
  }
  return JSON.stringify(jpegs);
}

const PROGRAM = `(${convert})(require(process.argv[1]), process.argv[2], ${JSON.stringify(EDGES)})
  .then(console.log, () => process.exit(${UNREADABLE_EXIT}))`;

/**
 * A picture's renditions, or null if it cannot be decoded. A process of its own does the work:
 * glibc keeps what each of sharp's threads frees, which would grow the server by hundreds of MB.
 */
export async function convertApart(path: string): Promise<Record<Rendition, Buffer> | null> {
  const command = ['-e', PROGRAM, createRequire(import.meta.url).resolve('sharp'), path];
  try {
    const { stdout } = await promisify(execFile)(process.execPath, command, CHILD_LIMITS);
    const { image, thumbnail }: Record<Rendition, string> = JSON.parse(stdout);
    return { image: Buffer.from(image, 'base64'), thumbnail: Buffer.from(thumbnail, 'base64') };
  } catch (cause) {
    if ((cause as ExecFileException).code === UNREADABLE_EXIT) return null;
    const message = 'The server could not work on this picture just now. Try again in a moment.';
    throw Object.assign(new Refusal('unavailable', message), { cause });
  }
}
