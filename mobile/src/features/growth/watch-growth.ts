import type { ReaderFields } from '@journal/domain/documents';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { listMembers } from '../../store/members.ts';
import { LAST_SYNCED_MS } from '../../store/replica-state.ts';
import { readSetting } from '../../store/settings.ts';
import type { Store } from '../../store/store.ts';
import type { Writer } from '../../store/writer.ts';
import { judgeGrowth, type GrowthNews } from './judge-growth.ts';

const GROWTH_TYPES = ['member', 'checkin', 'excerpt', 'badge'];

type Listeners = { onNews: (news: GrowthNews[]) => void; onError: (error: unknown) => void };

/**
 * Judges every member once, since the app may have been killed between a save and its judging, and from then on those
 * that a commit touches. Returns the way to stop.
 */
export function watchGrowth(store: Store, { onNews, onError }: Listeners): () => void {
  let hasJudgedEveryone = false;
  let isWatching = true;

  async function judgeTouched(writer: Writer, documents: SyncedDocument[]): Promise<GrowthNews[]> {
    // Part of a journal would give its badges the wrong dates.
    if ((await readSetting(writer.db, LAST_SYNCED_MS)) === null) return [];

    const everyone = await listMembers(writer.db);
    const touched = everyone.filter(({ id }) => documents.some((document) => touches(document, id)));
    const members = hasJudgedEveryone ? touched : everyone;
    hasJudgedEveryone = true;
    return judgeGrowth(writer, members);
  }

  async function judge(documents: SyncedDocument[]): Promise<void> {
    try {
      const news = await store.write((writer) => judgeTouched(writer, documents));
      if (isWatching && news.length > 0) onNews(news);
    } catch (error) {
      hasJudgedEveryone = false;
      if (isWatching) onError(error);
    }
  }

  const unsubscribe = store.subscribe((change) => {
    const documents = change.documents.filter(({ type }) => GROWTH_TYPES.includes(type));
    const hasCaughtUp = change.settingKeys.includes(LAST_SYNCED_MS.key);
    if (documents.length > 0 || (hasCaughtUp && !hasJudgedEveryone)) void judge(documents);
  });
  void judge([]);

  return () => {
    isWatching = false;
    unsubscribe();
  };
}

function touches(document: SyncedDocument, memberId: string): boolean {
  // A tombstone no longer says whose it was.
  if (document.deleted) return true;

  // A reader who was taken off a check-in keeps their field in it.
  const readerField: keyof ReaderFields = `reader:${memberId}`;
  return readerField in document || document.memberId === memberId || document.id === memberId;
}
