import { otherCoverLines, proposeBookFromCover, type BookProposal } from '@journal/domain/cover/propose-book';
import { compact, uniq } from 'es-toolkit/array';
import { useJournal } from '../../journal/journal.ts';
import { NO_TEXT_FOUND, useRecognition } from '../../journal/recognition.ts';
import { useToast } from '../../ui/toast/toasts.tsx';
import { changeScanned, findScanned } from './data/scanned-list.ts';

type CoverReading = BookProposal & { otherLines: string[] };

export function useReadCover(): (photoUri: string) => Promise<CoverReading> {
  const recognize = useRecognition();
  const showToast = useToast();

  return async (photoUri) => {
    const { width, height, blocks } = await recognize(photoUri);
    const cover = { width, height, lines: blocks.flatMap(({ lines }) => lines) };
    if (cover.lines.length === 0) showToast({ title: NO_TEXT_FOUND });

    const proposal = proposeBookFromCover(cover);
    return { ...proposal, otherLines: otherCoverLines(cover, proposal) };
  };
}

/** Makes a photo a scanned book's cover, and fills in what the book lacks from the words on it. */
export function useFillFromCover(): (isbn: string, photoUri: string) => Promise<void> {
  const { store, photos } = useJournal();
  const readCover = useReadCover();

  return async (isbn, photoUri) => {
    const [coverImageKey, read] = await Promise.all([photos.keep(photoUri, 'cover'), readCover(photoUri)]);

    await store.write(async (writer) => {
      const known = await findScanned(writer.db, isbn);
      await changeScanned(writer, isbn, {
        coverImageKey,
        coverLines: uniq(compact([...read.otherLines, read.title, read.author, read.publisher])),
        title: known?.title ?? (read.title || null),
        author: known?.author ?? (read.author || null),
        publisher: known?.publisher ?? (read.publisher || null),
      });
    });
  };
}
