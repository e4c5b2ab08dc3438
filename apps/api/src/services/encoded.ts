import { Readable } from 'node:stream';
import { sumBy } from 'es-toolkit/math';

const LONG_CHARACTERS = 120_000;
/** The streams behind hold several chunks at once, so larger ones raise the peak of memory. */
const CHUNK_CHARACTERS = 32_000;

function* inChunks(pieces: string[]) {
  let text = '';
  for (const piece of pieces) {
    if (text.length >= CHUNK_CHARACTERS) {
      yield text;
      text = '';
    }
    text += piece;
  }
  yield text;
}

/** An answer that is already JSON text, with the size of the whole list if it is one page of it. */
export class Encoded {
  readonly body: string | Readable;

  constructor(
    pieces: string[],
    readonly total?: number,
  ) {
    // Whole copies of a long answer would stay in memory until V8's next full collection.
    const isLong = sumBy(pieces, ({ length }) => length) > LONG_CHARACTERS;
    this.body = isLong ? Readable.from(inChunks(pieces), { objectMode: false }) : pieces.join('');
  }
}
