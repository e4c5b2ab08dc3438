import { sumBy } from 'es-toolkit/math';

/** An answer that is already JSON text, with the size of the whole list if it is one page of it. */
export class Encoded {
  readonly bytes: Buffer;

  /** Joining the pieces first would take two more copies, each twice the size if any has a ’ in it. */
  constructor(
    pieces: string[],
    readonly total?: number,
  ) {
    this.bytes = Buffer.allocUnsafe(sumBy(pieces, (piece) => Buffer.byteLength(piece)));
    let filled = 0;
    for (const piece of pieces) filled += this.bytes.write(piece, filled);
  }
}
