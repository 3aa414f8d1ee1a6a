import { randomInt } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@journal/domain/days';
import type { Context } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { keyedHash } from './keyed-hash.ts';

const CODE_LIFE_MIN = 10;
const ATTEMPTS_PER_CODE = 5;

/** Spans codes, so that asking for a new one is no way round the attempts. */
const WRONG_CODES_PER_EMAIL = { name: 'wrong-codes', tries: 15, periodMs: DAY_MS };

const WORDING = {
  'sign-in': { subject: 'Your sign-in code', action: 'sign in to Shared Reading Journal' },
  'delete-account': { subject: 'Confirm deleting your account', action: 'delete your Shared Reading Journal account' },
};

type Purpose = keyof typeof WORDING;

/** Mails a new code, which replaces the last. If the mail fails, the last one still works. */
export async function sendCode(context: Context, purpose: Purpose, email: string): Promise<void> {
  const { clock, config, db, rateLimits } = context;
  const code = String(randomInt(1_000_000)).padStart(6, '0');

  const codesPerEmail = { name: 'codes', tries: config.CODES_PER_EMAIL_PER_HOUR, periodMs: HOUR_MS };
  await rateLimits.spendOn(codesPerEmail, `${purpose}:${email}`, () => mailCode(context, purpose, email, code));

  const fresh = {
    codeHash: keyedHash(config, purpose, email, code),
    attempts: 0,
    expiresAt: new Date(clock.nowMs() + CODE_LIFE_MIN * MINUTE_MS),
  };
  await db
    .insertInto('emailedCodes')
    .values({ email, purpose, ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(fresh))
    .execute();
}

/** Uses the code up, or throws. Each step is one statement, so guesses that arrive together are all counted. */
export async function redeemCode(context: Context, purpose: Purpose, email: string, code: string): Promise<void> {
  const { clock, config, db, rateLimits } = context;

  const attempt = await db
    .updateTable('emailedCodes')
    .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
    .where((eb) => eb.and({ email, purpose }))
    .where('attempts', '<', ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', new Date(clock.nowMs()))
    .executeTakeFirst();
  if (!attempt.numUpdatedRows) throw new ApiError('wrong-code', 'That code no longer works. Ask for a new one.');

  await rateLimits.spend(WRONG_CODES_PER_EMAIL, `${purpose}:${email}`);
  const match = await db
    .deleteFrom('emailedCodes')
    .where((eb) => eb.and({ email, purpose, codeHash: keyedHash(config, purpose, email, code) }))
    .executeTakeFirst();
  if (!match.numDeletedRows) throw new ApiError('wrong-code', 'That code is not right. Check the newest email.');
  await rateLimits.refund(WRONG_CODES_PER_EMAIL, `${purpose}:${email}`);
}

async function mailCode({ mailer }: Context, purpose: Purpose, email: string, code: string): Promise<void> {
  const { subject, action } = WORDING[purpose];
  const paragraphs = [
    `Enter this code to ${action}:`,
    code,
    `It works once, for ${CODE_LIFE_MIN} minutes. If you did not ask for it, ignore this email and share it with no one.`,
  ];

  try {
    await mailer.send({ to: email, subject, text: paragraphs.join('\n\n') });
  } catch (cause) {
    throw new ApiError('unavailable', 'We could not send the email. Check the address and try again.', { cause });
  }
}
