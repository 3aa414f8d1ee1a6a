import sharp from 'sharp';
import type { Catalogue } from '../../server/src/catalogue/catalogue.ts';
import { SAMPLE_BOOKS, type SampleBook } from './sample-books.ts';

/** Knows a few real books. Their covers are drawn here, and are not the publishers'. */
export function sampleCatalogue(): Catalogue {
  const booksByIsbn = new Map(SAMPLE_BOOKS.map((book) => [book.isbn, book]));

  return {
    findBook(isbn) {
      const book = booksByIsbn.get(isbn);
      if (!book) return Promise.resolve(null);

      const { title, author, publisher, totalPages } = book;
      return Promise.resolve({ title, author, publisher, totalPages, coverId: isbn });
    },

    async findCover(isbn) {
      const book = booksByIsbn.get(isbn);
      if (!book) return null;

      const svg = Buffer.from(drawCover(book));
      return sharp(svg).jpeg().toBuffer();
    },
  };
}

function drawCover({ isbn, title, author, colour }: SampleBook): string {
  const sunX = 110 + Number(isbn.at(-1)) * 28;
  const titleLines = title.match(/\S.{0,12}(?=\s|$)/g) ?? [];

  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640">
    <rect width="480" height="640" fill="${colour}"/>
    <circle cx="${sunX}" cy="410" r="72" fill="#ffd97a"/>
    <path d="M0 470 Q130 390 270 455 T480 440 V640 H0Z" fill="#f0dfb8"/>
    <path d="M0 520 Q150 560 290 510 T480 520 V640 H0Z" fill="#fff6e0"/>
    <g font-family="Georgia, serif" font-weight="bold" text-anchor="middle">
      ${titleLines.map((line, row) => `<text x="240" y="${120 + row * 64}" font-size="50" fill="#fff6e0">${line}</text>`).join('')}
      <text x="240" y="598" font-size="28" fill="${colour}">${author}</text>
    </g>
  </svg>`;
}
