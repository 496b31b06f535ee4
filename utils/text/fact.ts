/** A labelled value, as the screens and the job record show it. An unknown value is null. */
export interface Fact {
  label: string;
  value: string | null;
}
