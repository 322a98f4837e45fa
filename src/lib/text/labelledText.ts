export interface LabelledText {
  label: string;
  value: string;
}
