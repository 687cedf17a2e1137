import * as components from './deferred-components';

type DeferredComponents = typeof components;

/** A phone app is one bundle, so nothing is left to load. */
export async function loadDeferredComponents(): Promise<void> {}

export function deferComponent<Name extends keyof DeferredComponents>(
  name: Name,
): DeferredComponents[Name] {
  return components[name];
}
