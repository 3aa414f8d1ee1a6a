import { screen } from '@testing-library/react-native';

/** Of every mounted screen, whether or not it is in view. */
function allElements() {
  return screen.container.queryAll(() => true);
}

/** The labels of what was there before and has been drawn again. An element gets new props each time it is drawn. */
export async function redrawnBy(action: () => Promise<unknown>): Promise<string[]> {
  const propsBefore = new Map(allElements().map((element) => [element, element.props]));
  await action();

  return allElements()
    .filter((element) => propsBefore.has(element) && propsBefore.get(element) !== element.props)
    .flatMap(({ props }) => props['aria-label'] ?? props.accessibilityLabel ?? []);
}
