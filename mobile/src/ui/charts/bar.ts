export type Bar = {
  /** No two in a chart are alike: "Tuesday 2 Mar". */
  name: string;
  /** Follows the name on touch: "25 min". */
  valueText: string;
  /** What a legend shows of it, for a screen reader. */
  spokenDetail?: string;
  /** Under the bar: "T". */
  label: string;
  /** Above the bar, where there is room: "25". */
  figure?: string;
  /** One for each of the chart's colours, from the foot up. */
  parts: number[];
  /** For one that stands out. */
  color?: string;
};

export const PLOT_HEIGHT = 128;
