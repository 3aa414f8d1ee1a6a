import { z } from 'zod';

// Far beyond any clock, and far enough below the largest safe integer that "plus one" always works.
const counterSchema = z
  .int()
  .min(0)
  .max(2 ** 50);

/** What every document carries, whatever its type. Sync needs nothing else, so it keeps types that it doesn't know. */
export const envelopeSchema = z.object({
  id: z.string().regex(/^[\w:-]{1,120}$/),
  type: z.string().regex(/^[\w-]{1,40}$/),
  familyId: z.uuid(),
  /** How often the document was written afresh after a delete. */
  generation: counterSchema,
  /** The stamp of every field that `stamps` doesn't name. */
  stamp: counterSchema,
  stamps: z.record(z.string(), counterSchema).optional(),
  deleted: z.literal(true).optional(),
});

export type Envelope = z.infer<typeof envelopeSchema>;
export type Fields = Record<string, unknown>;
export type SyncedDocument = Envelope & Fields;

const ENVELOPE_KEYS = new Set(Object.keys(envelopeSchema.shape));

/** Fields that are valid only together. They are edited and merged as one. */
const FIELD_GROUPS = [
  ['startAt', 'endAt', 'utcOffsetMin', 'durationMin'],
  ['pageFrom', 'pageTo'],
  ['startDate', 'endDate'],
];

export function fieldsOf(document: Fields): Fields {
  return Object.fromEntries(Object.entries(document).filter(([name]) => !ENVELOPE_KEYS.has(name)));
}

export function groupOf(fieldName: string): string[] {
  return FIELD_GROUPS.find((group) => group.includes(fieldName)) ?? [fieldName];
}

/** A field that was never written has -1, so that any value beats it. */
export function stampOf(document: SyncedDocument, fieldName: string): number {
  const written = groupOf(fieldName).filter((name) => Object.hasOwn(document, name));
  return Math.max(-1, ...written.map((name) => ownStamp(document, name) ?? document.stamp));
}

/** A field may be called "constructor", which every object inherits. */
function ownStamp({ stamps }: SyncedDocument, fieldName: string): number | undefined {
  return stamps && Object.hasOwn(stamps, fieldName) ? stamps[fieldName] : undefined;
}
