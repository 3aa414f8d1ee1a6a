import { z } from 'zod';
import { familySchema } from './families.ts';
import { typedTextSchema } from './typed-text.ts';

const NOT_AN_ADDRESS = 'Enter an email address, such as name@example.com.';
const NOT_A_CODE = 'The code has six digits.';

export const emailSchema = typedTextSchema(NOT_AN_ADDRESS)
  .toLowerCase()
  .max(254, NOT_AN_ADDRESS)
  .pipe(z.email(NOT_AN_ADDRESS));

export const emailedCodeSchema = typedTextSchema(NOT_A_CODE)
  .overwrite((typed) => typed.replaceAll('-', ''))
  .regex(/^\d{6}$/, NOT_A_CODE);

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({ email: emailSchema, code: emailedCodeSchema });
export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200) });
export const deleteAccountRequestSchema = z.object({ code: emailedCodeSchema });

export const accountSchema = z.object({ id: z.uuid(), email: z.string() });
export type Account = z.infer<typeof accountSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signInReplySchema = tokensSchema.extend({ account: accountSchema, family: familySchema.nullable() });
export type SignInReply = z.infer<typeof signInReplySchema>;
