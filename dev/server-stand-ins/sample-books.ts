// This file imports nothing, so that the browser's camera stand-in can read it as well as the dev server.

export const SAMPLE_BOOKS = [
  {
    isbn: '9780399226908',
    title: 'The Very Hungry Caterpillar',
    author: 'Eric Carle',
    publisher: 'Philomel Books',
    totalPages: 26,
    colour: '#3f7d3a',
  },
  {
    isbn: '9780064431781',
    title: 'Where the Wild Things Are',
    author: 'Maurice Sendak',
    publisher: 'HarperCollins',
    totalPages: 48,
    colour: '#2f6470',
  },
  {
    isbn: '9780064430173',
    title: 'Goodnight Moon',
    author: 'Margaret Wise Brown',
    publisher: 'HarperCollins',
    totalPages: 32,
    colour: '#27356b',
  },
  {
    isbn: '9780142403877',
    title: 'The Gruffalo',
    author: 'Julia Donaldson',
    publisher: 'Puffin Books',
    totalPages: 32,
    colour: '#7a4e2a',
  },
  {
    isbn: '9780140501827',
    title: 'The Snowy Day',
    author: 'Ezra Jack Keats',
    publisher: 'Puffin Books',
    totalPages: 40,
    colour: '#b93a2e',
  },
  {
    isbn: '9780064440202',
    title: 'Frog and Toad Are Friends',
    author: 'Arnold Lobel',
    publisher: 'HarperCollins',
    totalPages: 64,
    colour: '#66702b',
  },
  {
    isbn: '9780140328721',
    title: 'Fantastic Mr. Fox',
    author: 'Roald Dahl',
    publisher: 'Puffin Books',
    totalPages: 96,
    colour: '#b85c16',
  },
  {
    isbn: '9780064400558',
    title: 'Charlotte’s Web',
    author: 'E. B. White',
    publisher: 'HarperCollins',
    totalPages: 184,
    colour: '#6b4a86',
  },
];
export type SampleBook = (typeof SAMPLE_BOOKS)[number];

export const SAMPLE_ISBNS = SAMPLE_BOOKS.map((book) => book.isbn);
