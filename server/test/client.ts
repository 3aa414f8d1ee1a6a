import { errorReplySchema } from '@journal/domain/api/errors';

export type Reply = {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** Parsed, if it is JSON. */
  body: unknown;
  error: { code: string; message: string } | undefined;
};

/** Sends a Buffer as a JPEG, a string as JSON that is already written, and anything else as JSON. */
export type Send = (method: string, path: string, body?: unknown) => Promise<Reply>;

export function clientOf(server: { url: string }, headers: Record<string, string> = {}): Send {
  return async (method, path, body) => {
    const { type, content } = encode(body);
    const response = await fetch(server.url + path, {
      method,
      headers: type ? { 'content-type': type, ...headers } : headers,
      body: content,
    });

    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.startsWith('application/json');
    const parsed: unknown = isJson ? JSON.parse(bytes.toString()) : undefined;
    const error = response.ok ? undefined : errorReplySchema.safeParse(parsed).data?.error;
    return { status: response.status, headers: response.headers, bytes, body: parsed, error };
  };
}

export function bearer(accessToken: string): Record<string, string> {
  return { authorization: `Bearer ${accessToken}` };
}

/** The body of a reply that has to succeed. */
export async function bodyOf(replying: Promise<Reply>): Promise<unknown> {
  const { status, body, error } = await replying;
  if (status >= 400) throw new Error(`The server answered ${status}: ${JSON.stringify(error)}`);
  return body;
}

function encode(body: unknown): { type?: string; content?: string | Uint8Array<ArrayBuffer> } {
  if (body === undefined) return {};
  if (Buffer.isBuffer(body)) return { type: 'image/jpeg', content: new Uint8Array(body) };
  return { type: 'application/json', content: typeof body === 'string' ? body : JSON.stringify(body) };
}
