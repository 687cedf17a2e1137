export interface ArrowKeyOptions {
  itemRole: 'menuitem' | 'radio' | 'tab';
  /** Presses an item when it gains focus. */
  selectsOnFocus?: boolean;
}
