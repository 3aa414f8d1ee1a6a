import { isLive } from '@journal/domain/documents';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import type { Href } from 'expo-router';

/** What a parent would know a document by, and the form in which they can fix it. */
export function describeDocument(document: SyncedDocument): { name: string; form?: Href } {
  const formAt = (pathname: string): Href => ({ pathname, params: { id: document.id } });

  if (isLive(document, 'member')) return { name: `Member: ${document.name}`, form: formAt('/member') };
  if (isLive(document, 'book')) return { name: `Book: ${document.title}`, form: formAt('/book-form') };
  if (isLive(document, 'checkin')) return { name: `Check-in: ${document.durationMin} min`, form: formAt('/check-in') };
  if (isLive(document, 'excerpt')) return { name: `Excerpt: ${document.text}`, form: formAt('/excerpt') };
  if (isLive(document, 'plan')) {
    const params = { id: document.id, memberId: document.memberId };
    return { name: `Plan: ${document.dailyTargetMin} min a day`, form: { pathname: '/plan', params } };
  }
  if (isLive(document, 'feedback')) return { name: `Feedback: ${document.text}` };
  if (isLive(document, 'shelfEntry')) return { name: 'A book’s place on a shelf' };
  if (isLive(document, 'badge')) return { name: 'A badge' };
  if (isLive(document, 'background')) return { name: 'A card’s background' };
  return { name: document.deleted ? 'A deletion' : 'An entry' };
}
