import { listingParamsSchema } from '@domain-manager/core/listings/listing-schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { DomainName } from '@/ui/domain-name';
import { FormError, FormMoneyField, FormSelect, SubmitButton } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { AdaptiveRow, Row } from '@/ui/layout';
import { createStyles, useTheme } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { METHOD_OPTIONS } from './listing-options';
import { useDomainSaleQuery, type Listing } from './listing-queries';
import { useListingSubmission } from './use-listing-submission';

/** Replaces a row of the list while its method and prices are edited. */
export function ListingRowEditor({
  listing,
  onClose,
}: {
  listing: Listing;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useTheme();
  const { name, currency } = listing;
  const cost = useDomainSaleQuery(name).data?.cost ?? null;
  const { submitListing, confirmDialog } = useListingSubmission({
    name,
    listing,
    cost,
    onSaved: onClose,
  });
  const form = useSchemaForm({
    schema: listingParamsSchema,
    defaultValues: listing,
    onSubmit: submitListing,
  });

  return (
    <View style={styles.editor}>
      <View style={styles.fields}>
        <DomainName name={name} numberOfLines={1} style={styles.name} />
        <View style={styles.method}>
          <FormSelect form={form} name="method" label="Sale method" options={METHOD_OPTIONS} />
        </View>
        <AdaptiveRow gap={12} align="flex-start" style={styles.amounts}>
          <FormMoneyField
            form={form}
            name="minOfferMinor"
            label="Minimum offer"
            currency={currency}
            fill
          />
          <FormMoneyField
            form={form}
            name="priceMinor"
            label="Price"
            currency={currency}
            fill
            autoFocus
            selectTextOnFocus
          />
        </AdaptiveRow>
        <Row style={styles.buttons}>
          <Button label="Cancel" fill={!isDesktop} onPress={onClose} />
          <SubmitButton form={form} label="Save" fill={!isDesktop} />
        </Row>
      </View>
      <FormError form={form} />
      {confirmDialog}
    </View>
  );
}

/** The height of a field's label, by which unlabelled controls move down to align with inputs. */
const LABEL_OFFSET = 24;

const useStyles = createStyles(({ colors, isDesktop }) => ({
  editor: {
    gap: 12,
    paddingHorizontal: gutter,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
  fields: isDesktop
    ? { gap: 12, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' }
    : { gap: 12 },
  name: isDesktop ? { flex: 1, minWidth: 160, marginTop: LABEL_OFFSET + 7 } : {},
  method: isDesktop ? { width: 140 } : {},
  amounts: isDesktop ? { width: 280 } : {},
  buttons: isDesktop ? { marginTop: LABEL_OFFSET } : {},
}));
