/**
 * Handlers by `KeyboardEvent.key`, prefixed with `Mod+` for Control or Command, and with `Shift+`
 * for a named key: `j`, `Mod+a`, `Shift+ArrowDown`.
 */
export type KeyboardShortcuts = Partial<Record<string, () => void>>;
