import type { ReaderFields } from './documents.ts';
import type { Fields } from './sync/envelope.ts';

// Each reader's place in a check-in is a field of its own, "reader:<member id>", so that it merges on its own.
const PREFIX = 'reader:';

export function readerIdsOf(checkIn: Fields): string[] {
  return Object.keys(checkIn)
    .filter((name) => name.startsWith(PREFIX) && checkIn[name] === true)
    .map((name) => name.slice(PREFIX.length));
}

export function hasLostAReader(checkIn: Fields): boolean {
  return Object.keys(checkIn).some((name) => name.startsWith(PREFIX) && checkIn[name] === false);
}

export function addingReaders(memberIds: readonly string[]): ReaderFields {
  return Object.fromEntries(memberIds.map((memberId) => [PREFIX + memberId, true]));
}

export function removingReaders(memberIds: readonly string[]): ReaderFields {
  return Object.fromEntries(memberIds.map((memberId) => [PREFIX + memberId, false]));
}
