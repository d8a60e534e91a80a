import { z } from 'zod';

/** What Firestore accepts as a document's id. */
export const documentId = z
  .string()
  .min(1)
  .max(256)
  .regex(/^(?!\.\.?$)(?!__.*__$)[^/]*$/, 'Not a document id');

export const calendarDay = z.iso.date();

type Stamp = Date | { toMillis(): number };

/** A Timestamp in Firestore, whole milliseconds since the epoch in code. */
export const instant = z.codec(
  z.custom<Stamp>(
    value =>
      value instanceof Date ||
      (typeof value === 'object' &&
        value !== null &&
        'toMillis' in value &&
        typeof value.toMillis === 'function'),
    'Expected a Timestamp',
  ),
  z.number(),
  {
    decode: stamp =>
      'toMillis' in stamp ? Math.floor(stamp.toMillis()) : stamp.getTime(),
    encode: at => new Date(at),
  },
);

/** ISO 8601 in a callable's answer, milliseconds since the epoch in code. */
export const isoInstant = z.codec(z.iso.datetime(), z.number(), {
  decode: text => Date.parse(text),
  encode: at => new Date(at).toISOString(),
});
