import { fireEvent, screen } from '@testing-library/react-native';

export function findChart(sentence: string | RegExp) {
  return screen.findByRole('adjustable', { name: sentence });
}

/** What a screen reader says of a chart's bar. The first is number 1. */
export async function readBar(sentence: RegExp, number: number) {
  const chart = await findChart(sentence);
  for (let step = 0; step < number; step += 1) {
    await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  }
  return chart.props['aria-valuetext'];
}
