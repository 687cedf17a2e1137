import type { KeyboardEvent } from 'react';

/** react-native-web handles Space only for role `button`; checkboxes, radios and switches need it too. */
export function getSpaceKeyProps(onActivate: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || event.currentTarget.ariaDisabled === 'true') return;
      event.preventDefault();
      onActivate();
    },
  };
}
