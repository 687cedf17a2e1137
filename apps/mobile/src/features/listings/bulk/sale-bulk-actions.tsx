import { describeListingTerms, formatAskingPrice } from '@domain-manager/core/listings/listing';
import { formatCount } from '@domain-manager/core/text/format-count';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleOff from 'lucide-react-native/icons/circle-off';
import FileUp from 'lucide-react-native/icons/file-up';
import Percent from 'lucide-react-native/icons/percent';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { ActionForm } from '@/features/bulk/action-form';
import { defineBulkAction, type BulkActionFormProps } from '@/features/bulk/bulk-action';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Text } from '@/ui/text';
import { ImportPricesForm } from './import-prices-form';
import { ListForSaleForm } from './list-for-sale-form';
import { AdjustPriceForm, ROUNDING_LABELS, SetPriceForm } from './price-forms';

function DelistForm({ onSubmit }: BulkActionFormProps<object>): ReactNode {
  const form = useSchemaForm({ schema: z.object({}), defaultValues: {}, onSubmit });
  return (
    <ActionForm form={form}>
      <Text color="secondary">
        The sale pages close, and checkout links that you sent stop working. Prices are remembered
        if you list the names again.
      </Text>
    </ActionForm>
  );
}

export const saleBulkActions = [
  defineBulkAction({
    name: 'list_for_sale',
    category: 'Selling',
    icon: Tag,
    title: 'List for sale',
    description: 'Give each name a sale page',
    Form: ListForSaleForm,
    describeParams: ({ priceMinor = null, minOfferMinor = null, ...terms }) =>
      describeListingTerms({ ...terms, priceMinor, minOfferMinor }),
  }),
  defineBulkAction({
    name: 'set_price',
    category: 'Selling',
    icon: Banknote,
    title: 'Set a price',
    description: 'One price for every listed name',
    Form: SetPriceForm,
    describeParams: ({ priceMinor, currency }) => formatAskingPrice(priceMinor, currency),
  }),
  defineBulkAction({
    name: 'adjust_price',
    category: 'Selling',
    icon: Percent,
    title: 'Change prices',
    description: 'Raise or lower them by a percentage',
    Form: AdjustPriceForm,
    describeParams: ({ percent, rounding }) =>
      `${percent > 0 ? 'Up' : 'Down'} ${Math.abs(percent)}%, rounded ${ROUNDING_LABELS[rounding].toLowerCase()}`,
  }),
  defineBulkAction({
    name: 'import_prices',
    category: 'Selling',
    icon: FileUp,
    title: 'Import prices',
    description: 'A price for each name, from a CSV file',
    Form: ImportPricesForm,
    selectNames: ({ prices }) => Object.keys(prices),
    describeParams: ({ prices }) => `A list of ${formatCount(Object.keys(prices).length, 'price')}`,
  }),
  defineBulkAction({
    name: 'delist',
    category: 'Selling',
    icon: CircleOff,
    title: 'Stop selling',
    description: 'Take the names off the market',
    Form: DelistForm,
    describeParams: () => 'Not for sale',
  }),
];
