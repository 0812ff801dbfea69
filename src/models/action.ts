/** What a button says and does. */
export interface UserAction {
  label: string;
  onPress: () => void;
}
