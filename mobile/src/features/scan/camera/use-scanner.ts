import { normalizeIsbn } from '@journal/domain/isbn';
import { useNavigation, useRouter } from 'expo-router';
import { useState } from 'react';
import { useExplainFailure } from '../../../journal/failure.ts';
import { useSetting } from '../../../journal/queries.ts';
import { SCANNED_BOOKS, type ScannedBook } from '../../../store/scanned-books.ts';
import { useAction, type Action } from '../../../ui/use-action.ts';
import { needsTitle } from '../scanned-row.tsx';
import { useFillFromCover, useReadCover } from '../use-cover-reading.ts';
import { useListIsbn } from '../use-list-isbn.ts';

type Scanner = {
  hint: string;
  /** The book that was last scanned or typed. While it needs a title, a photo is taken as its cover. */
  latest: ScannedBook | undefined;
  putLatestAside: () => void;
  readBarcode: (digits: string) => Promise<void>;
  readPhoto: Action<[uri: string]>;
};

export function useScanner(typedIsbn: string | undefined): Scanner {
  const router = useRouter();
  const navigation = useNavigation();
  const explainFailure = useExplainFailure();
  const listIsbn = useListIsbn();
  const readCover = useReadCover();
  const fillFromCover = useFillFromCover();
  const [sighting, setSighting] = useState<{ isbn?: string; remark?: string }>({ isbn: typedIsbn });
  const latest = useSetting(SCANNED_BOOKS)?.find(({ isbn }) => isbn === sighting.isbn);

  // Not an Action, which would ignore a second barcode in the same picture.
  async function readBarcode(digits: string): Promise<void> {
    const isbn = normalizeIsbn(digits);
    if (!isbn)
      return setSighting((last) => ({ ...last, remark: 'Not an ISBN. Find the barcode that starts with 978 or 979' }));

    try {
      const { isRepeat } = await listIsbn(isbn);
      setSighting({ isbn, remark: isRepeat ? 'Already scanned. Show the next one' : undefined });
    } catch (error) {
      setSighting({ remark: explainFailure(error) });
    }
  }

  async function proposeBook(coverUri: string): Promise<void> {
    const { otherLines, ...proposal } = await readCover(coverUri);
    // Closed while the cover was being read. Replacing now would take away some other screen.
    if (!navigation.isFocused()) return;

    router.replace({ pathname: '/book-form', params: { ...proposal, coverUri, lines: JSON.stringify(otherLines) } });
  }

  return {
    hint: sighting.remark ?? hintFor(latest),
    latest,
    putLatestAside: () => setSighting({}),
    readBarcode,
    readPhoto: useAction((uri: string) =>
      latest && needsTitle(latest) ? fillFromCover(latest.isbn, uri) : proposeBook(uri),
    ),
  };
}

function hintFor(latest: ScannedBook | undefined): string {
  if (!latest) return 'Show a barcode, or snap a cover';
  if (!needsTitle(latest)) return 'Got it. Show the next one';
  return latest.lookUp === 'failed' ? 'Kept for later. Or snap its cover' : 'Not found. Snap its cover';
}
