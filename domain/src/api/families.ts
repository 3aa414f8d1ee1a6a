import { z } from 'zod';
import { typedTextSchema } from './typed-text.ts';

export const JOIN_CODE_LENGTH = 6;
const NOT_A_JOIN_CODE = 'The code has six letters and digits.';

export const joinCodeSchema = typedTextSchema(NOT_A_JOIN_CODE)
  .overwrite((typed) => typed.replaceAll('-', '').toUpperCase())
  .regex(/^[A-Z\d]{6}$/, NOT_A_JOIN_CODE);

/** The server alone writes this. It is no synced document. */
export const familySchema = z.object({
  id: z.uuid(),
  ownerUserId: z.uuid(),
  createdAt: z.iso.datetime(),
  memberTier: z.enum(['free', 'premium']),
  premiumExpiresAt: z.iso.datetime().nullable(),
});
export type Family = z.infer<typeof familySchema>;

export const joinRequestSchema = z.object({ code: joinCodeSchema });

export const inviteSchema = z.object({ code: z.string(), expiresAt: z.iso.datetime() });
export type Invite = z.infer<typeof inviteSchema>;

export const adultsReplySchema = z.object({
  adults: z.array(z.object({ id: z.uuid(), email: z.string(), joinedAt: z.iso.datetime() })),
});
export type Adult = z.infer<typeof adultsReplySchema>['adults'][number];
