import type { Member } from '@journal/domain/documents';
import { sortBy } from 'es-toolkit/array';
import { z } from 'zod';
import { listDocuments } from './documents.ts';
import { defineSetting } from './settings.ts';
import type { Database } from './tables.ts';

export const ACTIVE_MEMBER_ID = defineSetting('activeMemberId', z.string().nullable(), null);

export async function listMembers(db: Database): Promise<Member[]> {
  return sortBy(await listDocuments(db, 'member'), ['createdAt', 'id']);
}
