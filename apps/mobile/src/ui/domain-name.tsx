import { splitName, toDisplayName } from '@domain-manager/core/names/display-name';
import type { ReactNode } from 'react';
import { Text, type TextProps } from './text';

interface DomainNameProps extends Omit<TextProps, 'children'> {
  /** The stored, punycode form. */
  name: string;
  /** Adds the punycode of an internationalised name. Set it wherever money is spent. */
  showPunycode?: boolean;
}

/** A longer name is set no larger than `heading`. */
const MAX_LARGE_NAME_LENGTH = 40;

/** The Unicode form of a name, with a dimmed extension. It wraps unless `numberOfLines` is set. */
export function DomainName({
  name,
  showPunycode,
  variant: requestedVariant = 'body',
  ...props
}: DomainNameProps): ReactNode {
  const displayName = toDisplayName(name);
  const isLarge = requestedVariant === 'display' || requestedVariant === 'title';
  const variant =
    isLarge && displayName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : requestedVariant;
  const { label, tld } = splitName(displayName);
  return (
    <Text
      variant={variant}
      weight={variant === 'body' || variant === 'base' ? 'medium' : undefined}
      ellipsizeMode="middle"
      {...props}
      style={[leftToRight, props.style]}
    >
      {label}
      {tld !== '' && <Text variant={variant} weight="regular" color="secondary">{`.${tld}`}</Text>}
      {showPunycode && displayName !== name && (
        <Text variant="caption" color="secondary">{` (${name})`}</Text>
      )}
    </Text>
  );
}

const leftToRight = { writingDirection: 'ltr' } as const;
