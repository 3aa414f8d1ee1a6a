import { randomUUID } from 'node:crypto';
import { signInReplySchema, type SignInReply } from '@journal/domain/api/auth';
import { familySchema, inviteSchema, type Family } from '@journal/domain/api/families';
import {
  pullReplySchema,
  pushReplySchema,
  type PullReply,
  type PullRequest,
  type PushReply,
} from '@journal/domain/api/sync';
import { bearer, bodyOf, clientOf, type Send } from './client.ts';

type Server = {
  url: string;
  mailer: { codeFor(email: string): string | Promise<string> };
};

export type SignedIn = SignInReply & {
  send: Send;
};

export type Parent = SignedIn & {
  family: Family;
  /** Like `send`, with paths under the family's own: "/adults". */
  sendToFamily: Send;
  push: (documents: unknown[], seenCommits?: string[]) => Promise<PushReply>;
  pull: (request?: Partial<PullRequest>) => Promise<PullReply>;
};

export function newEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function signIn(server: Server, email: string = newEmail()): Promise<SignedIn> {
  const send = clientOf(server);
  await bodyOf(send('POST', '/auth/code', { email }));

  const code = await server.mailer.codeFor(email);
  const reply = signInReplySchema.parse(await bodyOf(send('POST', '/auth/verify', { email, code })));
  return { ...reply, send: clientOf(server, bearer(reply.accessToken)) };
}

/** Signs in and starts a family. */
export async function newOwner(server: Server, email?: string): Promise<Parent> {
  const adult = await signIn(server, email);
  const family = familySchema.parse(await bodyOf(adult.send('POST', '/families')));
  return parentAt(server, { ...adult, family });
}

/** Signs in and joins the owner's family. */
export async function newPartner(server: Server, owner: Parent, email?: string): Promise<Parent> {
  const adult = await signIn(server, email);
  const code = await inviteCodeOf(owner);
  const family = familySchema.parse(await bodyOf(adult.send('POST', '/families/join', { code })));
  return parentAt(server, { ...adult, family });
}

export async function deleteAccountOf(server: Server, adult: SignedIn): Promise<void> {
  await bodyOf(adult.send('POST', '/account/deletion-code'));
  await bodyOf(adult.send('POST', '/account/delete', { code: await server.mailer.codeFor(adult.account.email) }));
}

export async function inviteCodeOf(owner: Parent): Promise<string> {
  return inviteSchema.parse(await bodyOf(owner.sendToFamily('POST', '/invites'))).code;
}

/** A parent who is signed in already, talking to this server. */
export function parentAt(server: { url: string }, signedIn: SignInReply & { family: Family }): Parent {
  const send = clientOf(server, bearer(signedIn.accessToken));
  const sendToFamily: Send = (method, path, body) => send(method, `/families/${signedIn.family.id}${path}`, body);

  return {
    ...signedIn,
    send,
    sendToFamily,
    async push(documents, seenCommits = []) {
      return pushReplySchema.parse(await bodyOf(sendToFamily('POST', '/sync/push', { documents, seenCommits })));
    },
    async pull(request) {
      const body = { seenCommits: [], afterSeq: 0, wait: false, ...request };
      return pullReplySchema.parse(await bodyOf(sendToFamily('POST', '/sync/pull', body)));
    },
  };
}
