export const SCORES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export interface ScaleProps {
  testID: string;
  label: string;
  value: number | null;
  /** What a screen reader says for `value`. */
  valueText: string;
  getColors: (score: number) => { background: string | undefined; text: string | undefined };
  /** Not called for the score that is already selected. */
  onChange: (score: number) => void;
}
