import { z } from 'zod';

export const JOIN_CODE_LENGTH = 6;

export const joinCodeSchema = z
  .string()
  .max(100)
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z\d]{6}$/, 'The code has six letters and digits.');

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
