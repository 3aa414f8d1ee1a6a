import { photoKeysOf } from '@journal/domain/photo-key';
import { deleteDocument } from '@journal/domain/sync/changes';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { forgetDocuments, storeDocuments } from './documents.ts';
import { queueUploads } from './photos.ts';
import { writeSetting, type Setting } from './settings.ts';
import type { Database } from './tables.ts';

/** What one commit changed. `local` is this phone's user at work, and `server` is sync. */
export type Change = {
  source: 'local' | 'server';
  documents: SyncedDocument[];
  settingKeys: string[];
  /** The photos that those documents name, and any that were queued for upload. */
  photoKeys: string[];
};

export type Transaction = {
  db: Database;
  storeDocuments: (documents: SyncedDocument[], stored: ReadonlyMap<string, SyncedDocument>) => Promise<void>;
  forgetDocument: (document: SyncedDocument) => Promise<void>;
  queueUploads: (keys: string[]) => Promise<void>;
  saveSetting: <Value>(setting: Setting<Value>, value: NoInfer<Value>) => Promise<void>;
};

/** Notes in `change` what is written through it. */
export function recordingTransaction(db: Database, change: Change): Transaction {
  return {
    db,
    async storeDocuments(documents, stored) {
      await storeDocuments(db, documents, stored);
      for (const document of documents) {
        change.documents.push(document);
        change.photoKeys.push(...photoKeysOf(document));
      }
    },
    async forgetDocument(document) {
      await forgetDocuments(db, [document.id]);
      change.documents.push(deleteDocument(document, document.stamp));
    },
    async queueUploads(keys) {
      await queueUploads(db, keys);
      change.photoKeys.push(...keys);
    },
    async saveSetting(setting, value) {
      await writeSetting(db, setting, value);
      change.settingKeys.push(setting.key);
    },
  };
}
