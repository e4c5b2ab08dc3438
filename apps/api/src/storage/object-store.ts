/** Where media and backups are kept: a folder, or an S3-compatible bucket. Keys use `/`. */
export interface ObjectStore {
  /** Resolves once the whole object is durable. A failure leaves no part of it. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null if there is no such object. */
  get(key: string): Promise<Buffer | null>;
  /** Succeeds if there is no such object. */
  remove(key: string): Promise<void>;
  list(prefix: string): Promise<string[]>;
  /** Clears away what a `put` left when its process died. */
  removeUnfinished(): Promise<void>;
}
