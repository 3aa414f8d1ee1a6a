import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { goTo, openTab, tap } from '../../test/actions.ts';
import { findChart } from '../../test/charts.ts';
import { findButton, openMiasHome, openNewCheckIn } from '../../test/check-in-screens.ts';
import { aCheckIn, anExcerpt, gruffalo } from '../../test/journal.ts';
import { redrawnBy } from '../../test/redraws.ts';

const lastNight = aCheckIn({ book: gruffalo });

async function typeSoFar(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The first key also tells the navigator to ask before leaving, which redraws its bars once. */
async function redrawnBySecondKeyIn(label) {
  await typeSoFar(label, 'A');
  return redrawnBy(() => typeSoFar(label, 'An'));
}

async function saveAfterVisitingStats() {
  await openMiasHome(lastNight);
  await openTab('Stats');
  await findChart(/^Minutes by day/);
  await openTab('Home');
  await tap('Start check-in');
  await findButton('Save');

  return redrawnBy(async () => {
    await tap('Save');
    await findButton('The Gruffalo, 20 min, Today');
  });
}

test('a save does not redraw a tab that is out of view', async () => {
  expect(await saveAfterVisitingStats()).not.toContainEqual(expect.stringMatching(/^Minutes by day/));
});

test('a tab that missed a save shows it on coming back into view', async () => {
  await saveAfterVisitingStats();

  await openTab('Stats');

  expect(await screen.findByText('40 min this week')).toBeOnTheScreen();
});

test('typing thoughts redraws no other field of the check-in', async () => {
  await openNewCheckIn();
  await tap(/^Pages, rating, thoughts/);

  expect(await redrawnBySecondKeyIn('Thoughts')).toEqual(['Use the timer', 'Thoughts', 'Save']);
});

test('typing an author redraws no other field of the book', async () => {
  await openMiasHome();
  await goTo('/book-form');

  expect(await redrawnBySecondKeyIn('Author')).toEqual(['Author', 'Save']);
});

test('typing an excerpt redraws none of its other fields', async () => {
  await openMiasHome();
  await goTo('/excerpt');

  expect(await redrawnBySecondKeyIn('Excerpt')).toEqual(['Scan a page', 'Pick a photo', 'Excerpt', 'Save']);
});

test.each([
  ['Shelf', 'Search the shelf', /^The Gruffalo, /],
  ['Excerpts', 'Search excerpts', /^A mouse/],
])('a search of %s leaves the top of the screen alone', async (tab, label, name) => {
  await openMiasHome(anExcerpt('A mouse took a stroll'));
  await openTab(tab);
  await findButton(name);

  const redrawn = await redrawnBy(async () => {
    await typeSoFar(label, 'zebra');
    await waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull());
  });

  expect(redrawn).toContain(label);
  expect(redrawn).not.toContain('Switch member, now Mia');
});

test('the ticking timer on Home redraws only its digits', async () => {
  const phone = await openMiasHome();
  await tap('Start timer');
  await findButton('Stop');
  await tap('Hide the timer');
  await findButton(/^Timer, /);

  const redrawn = await redrawnBy(async () => {
    phone.clock.advance(1_000);
    await screen.findByText('0:01');
  });

  expect(redrawn).toEqual(['0 minutes so far']);
});
