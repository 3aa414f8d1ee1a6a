// What the writes should add up to, judged by who had seen what and by the true time. It knows nothing of stamps, and
// shares no code with the merge.
import { isEqual, uniq } from 'es-toolkit';

type Fields = Record<string, unknown>;

export type Write = {
  documentId: string;
  /** How often the document had been deleted and added again. */
  life: number;
  kind: 'chosen' | 'automatic' | 'delete';
  /** Each part is one field, or several that are valid only together. */
  parts: Fields[];
  /** The writes in this life of the document that the phone had by then. */
  seen: Write[];
  /** Undefined if the phone's clock was wrong, or the clock of a write that it had seen. */
  trueTimeMs: number | undefined;
};

/** A phone sets its clock by a reply that may have taken this long. */
const CLOCK_ERROR_MS = 61_000;

export function describeWrite(known: Iterable<Write>, write: Omit<Write, 'life' | 'seen'>): Write {
  const latest = latestLifeOf(known, write.documentId);
  const isAfresh = latest.some(({ kind }) => kind === 'delete');
  const seen = isAfresh ? [] : latest;

  return {
    ...write,
    life: (latest[0]?.life ?? 0) + (isAfresh ? 1 : 0),
    seen,
    trueTimeMs: seen.every(({ trueTimeMs }) => trueTimeMs !== undefined) ? write.trueTimeMs : undefined,
  };
}

/** How a document differs from what `writes` allow. `fields` is undefined for a tombstone. */
export function differencesFromModel(
  writes: Iterable<Write>,
  documentId: string,
  fields: Fields | undefined,
): string[] {
  const latest = latestLifeOf(writes, documentId);
  if (latest.length === 0) return ['was written by no one'];
  if (latest.some(({ kind }) => kind === 'delete')) return fields ? ['came back after it was deleted'] : [];
  if (!fields) return ['is deleted, though its last write was no delete'];

  const names = uniq([fields, ...latest.flatMap(({ parts }) => parts)].flatMap(Object.keys));
  return names.flatMap((name) => {
    const allowed = partsThatMayStand(latest, name);
    const stands = (part: Fields) => Object.keys(part).every((key) => isEqual(part[key], fields[key] ?? null));
    return allowed.some(stands) ? [] : [`has ${name} ${JSON.stringify(fields[name])}, not ${JSON.stringify(allowed)}`];
  });
}

function latestLifeOf(writes: Iterable<Write>, documentId: string): Write[] {
  const ofDocument = [...writes].filter((write) => write.documentId === documentId);
  const life = Math.max(...ofDocument.map((write) => write.life));
  return ofDocument.filter((write) => write.life === life);
}

function partsThatMayStand(writes: Write[], name: string): Fields[] {
  const rivals = writes.flatMap((write) => write.parts.filter((part) => name in part).map((part) => ({ write, part })));
  const isBeaten = (loser: (typeof rivals)[number]) =>
    rivals.some(({ write, part }) =>
      name === 'earnedAt' ? String(part[name]) < String(loser.part[name]) : supersedes(write, loser.write),
    );
  return rivals.filter((rival) => !isBeaten(rival)).map(({ part }) => part);
}

function supersedes(winner: Write, loser: Write): boolean {
  if (winner.seen.includes(loser)) return true;
  if (winner.kind !== 'chosen') return false;

  const knewAsMuch = loser.seen.every((write) => write.kind === 'automatic' || winner.seen.includes(write));
  if (loser.kind === 'automatic' && knewAsMuch) return true;

  if (winner.trueTimeMs === undefined || loser.trueTimeMs === undefined) return false;
  return winner.trueTimeMs > loser.trueTimeMs + CLOCK_ERROR_MS;
}
