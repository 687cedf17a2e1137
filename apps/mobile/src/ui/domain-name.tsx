import { splitName, toDisplayName } from '@domain-manager/core/names/display-name';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text as NativeText } from 'react-native';
import { Text, type TextProps } from './text';

interface DomainNameProps extends Omit<TextProps, 'children'> {
  /** The stored, punycode form. */
  name: string;
  /** Adds the punycode of an internationalised name. Set it wherever money is spent. */
  showPunycode?: boolean;
}

/** A longer name is set no larger than `heading`. */
const MAX_LARGE_NAME_LENGTH = 40;
/** A name up to this length fits most list rows, so it gets no separate label element. */
const MAX_UNTRUNCATED_NAME_LENGTH = 28;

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
  // Browsers ignore `ellipsizeMode`, so there the label is truncated separately from the extension.
  const truncatesLabel =
    Platform.OS === 'web' &&
    props.numberOfLines === 1 &&
    displayName.length > MAX_UNTRUNCATED_NAME_LENGTH;
  return (
    <Text
      variant={variant}
      weight={variant === 'body' || variant === 'base' ? 'medium' : undefined}
      ellipsizeMode="middle"
      {...props}
      style={[styles.leftToRight, truncatesLabel && styles.row, props.style]}
    >
      {truncatesLabel ? <NativeText numberOfLines={1}>{label}</NativeText> : label}
      {tld !== '' && (
        <Text
          variant={variant}
          weight="regular"
          color="secondary"
          style={styles.extension}
        >{`.${tld}`}</Text>
      )}
      {showPunycode && displayName !== name && (
        <Text variant="caption" color="secondary">{`${isLarge ? '\n' : ' '}(${name})`}</Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  leftToRight: { writingDirection: 'ltr' },
  row: { display: 'flex' },
  // A browser would otherwise wrap a long name inside its extension.
  extension: { flexShrink: 0, ...Platform.select({ web: { whiteSpace: 'nowrap' } }) },
});
