import type { SyncedDocument } from '@journal/domain/sync/envelope';
import type { Generated, JSONColumnType } from 'kysely';
import type { CatalogueTables } from '../catalogue/tables.ts';
import type { PurchaseTables } from '../purchases/tables.ts';

/** The tables as the migrations leave them. In SQL their names are snake_case. */
export type Tables = CatalogueTables &
  PurchaseTables & {
    accounts: { id: Generated<string>; email: string; createdAt: Date };

    /** Kept until the account's access tokens have run out, to tell it from one that the database has lost. */
    deletedAccounts: { id: string; expiresAt: Date };

    emailedCodes: { email: string; purpose: string; codeHash: string; attempts: number; expiresAt: Date };

    /** One signed-in phone. */
    sessions: { id: Generated<string>; accountId: string; expiresAt: Date };

    refreshTokens: { tokenHash: string; sessionId: string; predecessorHash: string | null };

    families: {
      id: Generated<string>;
      ownerUserId: string;
      createdAt: Date;
      premiumExpiresAt: Date | null;
      headSeq: Generated<number>;
      headCommit: Generated<string>;
      journalBytes: Generated<number>;
      joinCodeHash: string | null;
      joinCodeExpiresAt: Date | null;
    };

    /** An account's place in a family. `joinCodeHash` is the code that let it in, by which a repeat is recognised. */
    adults: { accountId: string; familyId: string; joinedAt: Date; joinCodeHash: string | null };

    commits: { familyId: string; token: string };

    /** `body` is the document. The columns after it are derived from it, so that no query has to parse JSON. */
    documents: {
      familyId: string;
      id: string;
      seq: number;
      body: JSONColumnType<SyncedDocument>;
      type: string;
      isDeleted: boolean;
      sizeBytes: number;
      ownerIds: string[] | null;
      photoKeys: string[];
    };

    photos: { key: string; familyId: string; sizeBytes: number; sha256: string; uploadedAt: Date };

    /** The JSON itself is in the file store. The newest backup has no `expiresAt`. */
    backups: {
      id: string;
      familyId: string;
      seq: number;
      createdAt: Date;
      expiresAt: Date | null;
      photoKeys: string[];
    };

    /** rate-limiter-flexible's table. `expire` is in milliseconds since 1970. */
    rateLimits: { key: string; points: number; expire: number | null };
  };
