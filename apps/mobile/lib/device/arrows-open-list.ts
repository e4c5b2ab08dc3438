interface KeyPress {
  key: string;
  target: { showPicker?: () => void };
  preventDefault: () => void;
}

/**
 * Props for the view around a dropdown whose every pick is saved. In most browsers an arrow key
 * picks the next choice of a closed list, which would save each one on the way to the right one.
 */
export const arrowsOpenList: object = {
  onKeyDown(event: KeyPress) {
    if (!event.target.showPicker || !event.key.startsWith('Arrow')) return;
    event.preventDefault();
    event.target.showPicker();
  },
};
