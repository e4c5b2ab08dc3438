import { z } from 'zod';
import { limits } from '../common/limits.ts';
import { plainText } from '../common/text.ts';

/** Who may call: `account` is anyone signed in, `member` and `admin` are of the caller's rescue. */
export type Access = 'anyone' | 'account' | 'member' | 'admin';
export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface Endpoint {
  /** The method and the path, with `:name` for each id in it. */
  route: `${Method} /${string}`;
  summary: string;
  /** `member` unless told. */
  access?: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** With none, the answer is 204. */
  answer?: z.ZodType;
  /** The answer is 201. */
  creates?: true;
}

export function splitRoute({ route }: Endpoint) {
  const [method, path] = route.split(' ') as [Method, string];
  return { method, path };
}

/** The answer to a write: what it changed, and what of it lost to a teammate's later write. */
export const written = <Shape extends z.ZodRawShape>(schema: z.ZodObject<Shape>) =>
  schema.extend({ lostFields: z.array(z.string()).optional() });

/** `?status=` with nothing after it means no filter. */
export const queryFilter = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess(
      (value: z.input<Schema> | '') => (value === '' ? undefined : value),
      schema.optional(),
    )
    .optional();

const pageNumber = (min: number, max: number, unlessTold: number) => {
  const error = `Give a whole number from ${min} to ${max}.`;
  const number = z.coerce.number<number>({ error }).int(error).min(min, error).max(max, error);
  return queryFilter(number).transform((given) => given ?? unlessTold);
};

export const searchQuery = {
  q: plainText(limits.shortText).optional(),
  limit: pageNumber(1, limits.listPage, 100),
  offset: pageNumber(0, 1_000_000, 0),
};
