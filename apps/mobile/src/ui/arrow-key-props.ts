import type { ArrowKeyOptions } from './arrow-key-options';

/** Returns the props of a container whose items are reached with arrow keys in a browser. */
export const getArrowKeyProps: (options: ArrowKeyOptions) => object = () => ({});

/** Returns the props that leave one item of such a container in the browser's Tab order. */
export const getTabStopProps: (isTabStop: boolean) => object = () => ({});
