/** A typed list that a lower module reads and higher modules add to. */
export interface ExtensionPoint<Value> {
  /** Returns an entry for a module's `extensions`. */
  provide(value: Value): Extension;
}

export interface Extension {
  point: object;
  value: unknown;
}

export function defineExtensionPoint<Value>(): ExtensionPoint<Value> {
  const point: ExtensionPoint<Value> = { provide: (value) => ({ point, value }) };
  return point;
}
