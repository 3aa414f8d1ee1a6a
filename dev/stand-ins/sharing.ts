import { toBlob } from 'html-to-image';
import { pageSetup } from '../../mobile/src/device/sharing/page-setup.ts';
import type { Permissions } from '../../mobile/src/ports/permissions.ts';
import type { Printing, Sharing } from '../../mobile/src/ports/sharing.ts';
import { fileNameOf, namedUri } from './files.ts';
import { confirmInSheet, element } from './system-sheet.ts';

function download(uri: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileNameOf(uri) }).click();
}

/** Whatever a phone would save or send, the browser downloads. */
export function browserSharing(permissions: Permissions): Sharing {
  return {
    async captureView(view, widthPx, fileName) {
      const png = view instanceof HTMLElement && (await toBlob(view, { pixelRatio: widthPx / view.offsetWidth }));
      if (!png) throw new Error('The view could not be captured.');
      return namedUri(png, fileName);
    },
    async saveToPhotos(uri) {
      if (!(await permissions.request('add-to-photos'))) return 'denied';

      download(uri);
      return 'saved';
    },
    async shareFile(uri) {
      if (await confirmInSheet('Download', { title: 'Share', message: fileNameOf(uri) })) download(uri);
    },
    async shareText(text) {
      if (await confirmInSheet('Copy', { title: 'Share', message: text })) await navigator.clipboard.writeText(text);
    },
    openLink: (url) => Promise.resolve(open(url) !== null),
  };
}

/** Android prints through Chromium too, so a browser takes its margins in the same way. */
function pageOf(html: string): Blob {
  return new Blob([pageSetup(html, null, 'android').html ?? html], { type: 'text/html;charset=utf-8' });
}

export const browserPrinting: Printing = {
  async print(html) {
    const page = element('iframe', 'width: 794px; height: 1123px; zoom: 0.35; border: 0; background: white');
    Object.assign(page, { title: 'Print preview', src: URL.createObjectURL(pageOf(html)) });

    if (await confirmInSheet('Open in a new tab', { title: 'Print', content: page })) open(page.src);
  },
  // A web page cannot make a PDF, so the preview shares the HTML itself.
  makePdf: (html, fileName) => Promise.resolve(namedUri(pageOf(html), `${fileName}.html`)),
};
