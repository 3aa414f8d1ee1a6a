import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { SyncedDocument } from '../sync/envelope.ts';
import { familySchema } from './families.ts';

/** How long the server holds a pull that has no news. Under the 30 seconds at which many proxies give up. */
export const PULL_WAIT_MS = 25_000;

/** The random token that names one commit of a family. */
const commitSchema = z.uuid();

/** The commits that the phone last pulled and last pushed. If the server lacks either, it answers `unknown-commit`. */
const seenCommitsSchema = z.array(commitSchema).max(2);

// The server validated these when it took them. Doing so again would be most of a first sync's work.
const trustedDocumentSchema = z.custom<SyncedDocument>();

export const pushRequestSchema = z.object({
  seenCommits: seenCommitsSchema,
  /** Unchecked here, since each gets a verdict of its own. */
  documents: z.array(z.unknown()).max(LIMITS.documentsPerPush),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const verdictSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted') }),
  /** `serverCopy` is what the phone goes back to if the user discards the refused change. */
  z.object({ status: z.literal('refused'), reason: z.string(), serverCopy: trustedDocumentSchema.nullable() }),
]);
export type Verdict = z.infer<typeof verdictSchema>;

export const pushReplySchema = z.object({
  /** One for each document, in the order sent. */
  verdicts: z.array(verdictSchema),
  /** The family's newest commit, which holds all that was accepted. Every family has one from its start. */
  commit: commitSchema,
  serverTimeMs: z.int(),
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const pullRequestSchema = z.object({
  seenCommits: seenCommitsSchema,
  afterSeq: z.int().min(0),
  /** Whether the server holds the reply until there is news. */
  wait: z.boolean(),
});
export type PullRequest = z.infer<typeof pullRequestSchema>;

export const pullReplySchema = z.object({
  documents: z.array(trustedDocumentSchema),
  /** The next pull's `afterSeq`. The phone has caught up once it equals `headSeq`. */
  seq: z.int(),
  headSeq: z.int(),
  /** The family's newest commit, read in the same snapshot as the page. */
  commit: commitSchema,
  /** A change of tier or owner is a commit without documents, so it wakes a waiting pull too. */
  family: familySchema,
  serverTimeMs: z.int(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

/** The photos that the family's documents name and the server does not have. */
export const missingPhotosReplySchema = z.object({ keys: z.array(z.string()) });
