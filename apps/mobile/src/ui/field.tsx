import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { createStyles } from './theme';
import { radii } from './tokens';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

/** The label, hint and error around an input. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  fill,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap={6} fill={fill}>
      {!hideLabel && (
        <Text variant="base" weight="medium">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="base" color="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useInputBoxStyles = createStyles(({ colors, sizes, isDesktop }) => ({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: isDesktop ? 10 : 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  disabled: { borderColor: colors.border, backgroundColor: colors.canvas },
}));
