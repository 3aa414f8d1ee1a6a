import { book } from './picture-books.ts';

export const VELVETEEN_RABBIT = book('The Velveteen Rabbit', 'Margery Williams', 44, 'Classics');
export const WIZARD_OF_OZ = book('The Wonderful Wizard of Oz', 'L. Frank Baum', 208, 'Classics', 'Magic');
export const ALICE = book('Alice’s Adventures in Wonderland', 'Lewis Carroll', 160, 'Classics', 'Magic');
export const WIND_IN_THE_WILLOWS = book('The Wind in the Willows', 'Kenneth Grahame', 256, 'Animals', 'Classics');
export const SECRET_GARDEN = book('The Secret Garden', 'Frances Hodgson Burnett', 352, 'Classics', 'Nature');

/** In the order in which Mia read them. She is partway through the last. */
export const CHAPTER_BOOKS = [
  book('The Owl Who Was Afraid of the Dark', 'Jill Tomlinson', 112, 'Animals'),
  book('Fantastic Mr. Fox', 'Roald Dahl', 96, 'Animals', 'Funny'),
  VELVETEEN_RABBIT,
  book('My Father’s Dragon', 'Ruth Stiles Gannett', 96, 'Adventure'),
  book('A Bear Called Paddington', 'Michael Bond', 160, 'Animals', 'Funny'),
  book('Pippi Longstocking', 'Astrid Lindgren', 160, 'Funny'),
  WIZARD_OF_OZ,
  book('The Worst Witch', 'Jill Murphy', 112, 'Magic'),
  book('Charlotte’s Web', 'E. B. White', 184, 'Animals', 'Classics'),
  book('The Sheep-Pig', 'Dick King-Smith', 144, 'Animals'),
  book('Finn Family Moomintroll', 'Tove Jansson', 176, 'Adventure', 'Magic'),
  ALICE,
  book('The Iron Man', 'Ted Hughes', 80, 'Adventure'),
  book('Ramona Quimby, Age 8', 'Beverly Cleary', 192, 'Funny'),
  book('Where the Mountain Meets the Moon', 'Grace Lin', 288, 'Adventure', 'Magic'),
  book('The Lion, the Witch and the Wardrobe', 'C. S. Lewis', 208, 'Adventure', 'Magic'),
  WIND_IN_THE_WILLOWS,
  book('How to Train Your Dragon', 'Cressida Cowell', 240, 'Adventure', 'Funny'),
  book('Matilda', 'Roald Dahl', 240, 'Funny', 'Magic'),
  book('The Wild Robot', 'Peter Brown', 288, 'Adventure', 'Nature'),
  SECRET_GARDEN,
];

export const MIA_WANTS = [
  book('The Hobbit', 'J. R. R. Tolkien', 320, 'Adventure', 'Magic'),
  book('Anne of Green Gables', 'L. M. Montgomery', 336, 'Classics'),
];
