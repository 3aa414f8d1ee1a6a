import { bookNumbered, chapterBook, editorValues, pictureBook } from '../../test/check-in-values.ts';
import { withBookToggled } from './books.ts';

const notes = { pageFrom: '10', pageTo: '20', rating: 4 };

test('a picked book takes the place of the suggested ones', () => {
  expect(withBookToggled(editorValues({ bookChoice: 'suggested' }), pictureBook).books).toEqual([pictureBook]);
});

test('the books picked after that are added', () => {
  const swapped = withBookToggled(editorValues({ bookChoice: 'suggested' }), pictureBook);
  expect(withBookToggled(swapped, chapterBook).books).toEqual([pictureBook, chapterBook]);
});

test('dropping one suggested book keeps the others', () => {
  const values = editorValues({ bookChoice: 'suggested', books: [pictureBook, chapterBook] });
  expect(withBookToggled(values, pictureBook).books).toEqual([chapterBook]);
});

test('another book starts from its own page, with no rating', () => {
  const values = withBookToggled(
    editorValues({ bookChoice: 'suggested', ...notes }),
    bookNumbered(3, { resumePage: 41 }),
  );
  expect(values).toMatchObject({ pageFrom: '41', pageTo: '', rating: null });
});

test('a second book that is tapped by mistake and dropped loses no pages', () => {
  expect(withBookToggled(withBookToggled(editorValues(notes), pictureBook), pictureBook)).toMatchObject(notes);
});

test('correcting the book of a saved check-in keeps its pages and rating', () => {
  const values = withBookToggled(editorValues({ bookChoice: 'single', ...notes }), pictureBook);
  expect(values).toMatchObject({ books: [pictureBook], ...notes });
});
