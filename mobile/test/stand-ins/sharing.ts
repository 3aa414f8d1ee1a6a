import type { Permissions } from '../../src/ports/permissions.ts';
import type { Printing, Sharing } from '../../src/ports/sharing.ts';

export type TestSharing = Sharing & {
  captures: { uri: string; widthPx: number }[];
  savedToPhotos: string[];
  /** Each uri ends in its file's name. */
  sharedFiles: string[];
  sharedTexts: string[];
  openedLinks: string[];
};

export function testSharing(permissions: Permissions): TestSharing {
  const sharing: TestSharing = {
    captures: [],
    savedToPhotos: [],
    sharedFiles: [],
    sharedTexts: [],
    openedLinks: [],

    async captureView(_view, widthPx, fileName) {
      const uri = `file:///captures/${sharing.captures.length + 1}/${fileName}`;
      sharing.captures.push({ uri, widthPx });
      return uri;
    },
    async saveToPhotos(uri) {
      if (!(await permissions.request('add-to-photos'))) return 'denied';

      sharing.savedToPhotos.push(uri);
      return 'saved';
    },
    shareFile: async (uri) => void sharing.sharedFiles.push(uri),
    shareText: async (text) => void sharing.sharedTexts.push(text),
    async openLink(url) {
      sharing.openedLinks.push(url);
      return true;
    },
  };
  return sharing;
}

export type TestPrinting = Printing & {
  /** The HTML of each print job. */
  printed: string[];
  pdfs: { uri: string; html: string }[];
};

export function testPrinting(): TestPrinting {
  const printed: string[] = [];
  const pdfs: TestPrinting['pdfs'] = [];

  return {
    printed,
    pdfs,
    print: async (html) => void printed.push(html),
    async makePdf(html, fileName) {
      const uri = `file:///pdfs/${pdfs.length + 1}/${fileName}`;
      pdfs.push({ uri, html });
      return uri;
    },
  };
}
