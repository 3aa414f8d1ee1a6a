import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { AppState } from 'react-native';

// What a user does. Each waits for its control to appear.

type Name = string | RegExp;

export async function tap(name: Name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** A chip, a face or a cover. */
export async function choose(name: Name) {
  await fireEvent.press(await screen.findByRole(/^(radio|checkbox)$/, { name }));
}

export async function openTab(title: string) {
  // iOS has no tab role, so there the tab bar says "Shelf, tab, 2 of 5" in the label.
  await fireEvent.press(await screen.findByRole(/^(tab|button)$/, { name: new RegExp(`^${title}(, tab.*)?$`) }));
}

/** Replaces the text of a field, and leaves the field. */
export async function type(label: Name, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function toggle(name: Name) {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', !isSwitchedOn(name));
}

/** Testing Library knows only iOS's switch, so on Android neither its role query nor `toBeChecked` works. */
export function isSwitchedOn(name: Name): boolean {
  const { value, on } = screen.getByLabelText(name).props;
  return value ?? on;
}

/** Opens a date or time button's picker and picks "19:25", "2027-03-02" or "2027-03-02T19:25". */
export async function setTime(title: string, value: string) {
  await tap(new RegExp(`^${title}, `));
  await fireEvent.changeText(await screen.findByLabelText(`${title} picker`), value);
}

/** Tells the app that it is in the foreground again. */
export async function comeBack() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter(
    ([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(() => listening.forEach(([, listener]) => listener('active')));
}

/** Follows a link, for a test that is not about the way to a screen. */
export async function goTo(href: Href) {
  await act(() => router.navigate(href));
}
