import { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export type ZipEntry = {
  name: string;
  compress: boolean;
  /** Called when the entry's turn comes, so only one is open at a time. */
  open: () => AsyncIterable<string | Uint8Array>;
};

/** Reads its entries only as fast as it is read. If one fails, so does the stream: a zip is never silently short. */
export function zipStream(entries: ZipEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const fail = (error: Error): void => void output.destroy(error);

  let source: Readable | undefined;
  output.once('close', () => source?.destroy());
  zip.on('error', fail);

  for (const { name, compress, open } of entries) {
    zip.addReadStreamLazy(name, { compress }, (supply) => {
      if (output.destroyed) return;

      source = Readable.from(open(), { objectMode: false }).on('error', fail);
      supply(null, source);
    });
  }
  zip.end();
  return output;
}
