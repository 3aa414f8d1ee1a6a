import { fastify, type FastifyReply } from 'fastify';
import { openLibrary } from '../../src/catalogue/open-library.ts';
import { aPicture } from '../photos.ts';

export const FOX_ISBN = '9780140328721';

export const FOX_RECORD = {
  key: '/books/OL7353617M',
  title: 'Fantastic Mr. Fox',
  authors: [{ name: 'Roald Dahl' }],
  publishers: [{ name: 'Puffin' }],
  number_of_pages: 96,
};

export function picture(width: number, height: number) {
  return aPicture(width, height).png().toBuffer();
}

export type TestOpenLibrary = Awaited<ReturnType<typeof startTestOpenLibrary>>;

/** Open Library's books and covers, on loopback. It closes with the test that started it. */
export async function startTestOpenLibrary() {
  const records = new Map<string, object>();
  const covers = new Map<string, Buffer>();
  const requests: { url: string; userAgent?: string }[] = [];
  let mishap: ((reply: FastifyReply) => unknown) | undefined;

  const app = fastify({ forceCloseConnections: true });
  app.addHook('onRequest', (request, reply, done) => {
    requests.push({ url: request.url, userAgent: request.headers['user-agent'] });
    if (mishap) mishap(reply);
    else done();
  });
  app.get('/api/books', ({ query }) => ({ [query.bibkeys]: records.get(query.bibkeys) }));
  app.get('/b/id/:file', ({ params, query }, reply) => {
    if (covers.has(params.file)) return reply.type('image/jpeg').send(covers.get(params.file));
    return query.default === 'false' ? reply.code(404).send() : picture(1, 1);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  return {
    url,
    requests,

    /** Our client, pointed here. */
    catalogue({ timeoutMs = 30_000, coverOrigins = [url] } = {}) {
      const settings = { OPEN_LIBRARY_URL: url, OPEN_LIBRARY_COVERS_URL: url, OPEN_LIBRARY_TIMEOUT_MS: timeoutMs };
      return openLibrary(settings, 'operator@example.com', ({ origin }) => coverOrigins.includes(origin));
    },

    addRecord: (isbn: string, record: object) => records.set(`ISBN:${isbn}`, record),

    /** Gives the `cover` field of a record. */
    addCover(id: number, image: Buffer) {
      covers.set(`${id}-L.jpg`, image);
      return { small: `${url}/b/id/${id}-S.jpg`, medium: `${url}/b/id/${id}-M.jpg`, large: `${url}/b/id/${id}-L.jpg` };
    },

    /** Answers every request this way, or normally again when given nothing. */
    answerWith(answer?: typeof mishap) {
      mishap = answer;
    },
  };
}
