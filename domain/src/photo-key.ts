import { z } from 'zod';
import type { Fields } from './sync/envelope.ts';

export const photoKeySchema = z.string().regex(/^families\/[\da-f-]{36}\/[\da-f-]{36}\.jpg$/);

/** A photo's place in the server's file store, and its path on the server. A key never gets other content. */
export function photoKeyFor(familyId: string, photoId: string): string {
  return `families/${familyId}/${photoId}.jpg`;
}

export function photoKeysOf(document: Fields): string[] {
  return [document.coverImageKey, document.photoKey].filter((key) => typeof key === 'string');
}
