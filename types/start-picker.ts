/** What the phone's and the web's date and time inputs both take. Values are ISO instants. */
export interface StartPickerProps {
  value: string;
  /** An empty value means that the input holds no whole date and time. */
  onChange(value: string): void;
}
