import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { act, isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { goTo } from '../../test/actions.ts';
import { aCheckIn, anExcerpt, aPlan, dad, gruffalo, mia, onShelf } from '../../test/journal.ts';
import { openApp, renderApp } from '../../test/render-app.tsx';

/** Read from the folder, so that a new screen is covered too. */
const ROUTES = readdirSync('mobile/src/app/(family)', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${basename(file, '.tsx').replace('index', '')}`);

const PARAMS = { '/book': { id: gruffalo.id }, '/report': { year: '2026' }, '/share': { source: 'level' } };

const journal = [
  ...[mia, dad, gruffalo, onShelf(mia, gruffalo), aPlan(), anExcerpt('Goodnight.', { bookId: gruffalo.id })],
  ...['2026-06-01T19:00', '2027-03-01T19:00'].map((start) => aCheckIn({ start, readers: [mia, dad], book: gruffalo })),
];

function isControl({ props }) {
  return Boolean(props.onClick ?? props.onChangeText ?? props.onChange);
}

function textOf(node) {
  return typeof node === 'string' ? node : node.children.map(textOf).join('');
}

function hasNameAndRole(control) {
  const { type, props } = control;
  const name = props.accessibilityLabel ?? props['aria-label'] ?? textOf(control);
  // The system gives a text input its role.
  return Boolean(name) && Boolean(type === 'TextInput' || (props.role ?? props.accessibilityRole));
}

function unnamedControls() {
  const controls = screen.container.queryAll((element) => isControl(element) && !isHiddenFromAccessibility(element));
  return controls
    .filter((control) => !hasNameAndRole(control))
    .map((control) => `${control.type} "${textOf(control)}"`);
}

/** Until the screen has read its data and stops changing. */
async function settle() {
  const elementCount = () => screen.container.queryAll(() => true).length;
  let before;
  do {
    before = elementCount();
    await act(() => new Promise((resolve) => setTimeout(resolve, 30)));
  } while (elementCount() !== before);
}

test.each(ROUTES)('every control on %s has a name and a role', async (pathname) => {
  await openApp({ journal, premium: true });

  await goTo({ pathname, params: PARAMS[pathname] });
  await settle();

  expect(screen.queryByText('We lost our place')).not.toBeOnTheScreen();
  expect(unnamedControls()).toEqual([]);
});

test('every control on the sign-in screen has a name and a role', async () => {
  await renderApp();

  expect(unnamedControls()).toEqual([]);
});

test('a bare Pressable would be found out', async () => {
  await render(<Pressable onPress={() => undefined} />);

  expect(unnamedControls()).toHaveLength(1);
});
