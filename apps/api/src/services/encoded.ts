/** An answer that is already JSON text, with the size of the whole list if it is one page of it. */
export class Encoded {
  constructor(
    readonly json: string,
    readonly total?: number,
  ) {}
}
