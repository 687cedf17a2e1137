import { formatAskingPrice, SALE_METHOD_LABELS } from '@domain-manager/core/listings/listing';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { DomainName } from '@/ui/domain-name';
import { Icon } from '@/ui/icon';
import { getLinkProps } from '@/ui/link-props';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Listing } from './listing-queries';
import { useListingTableStyles } from './listing-table-styles';

export function ListingTableHeader(): ReactNode {
  const styles = useListingTableStyles();
  const textProps = { variant: 'caption', color: 'secondary', weight: 'medium' } as const;
  return (
    <View style={[styles.row, styles.header]}>
      <View style={styles.name}>
        <Text {...textProps}>Name</Text>
      </View>
      <Text {...textProps} style={styles.count}>
        Views
      </Text>
      <Text {...textProps} style={styles.count}>
        Offers
      </Text>
      <View style={styles.terms}>
        <Text {...textProps} style={styles.method}>
          Sale method
        </Text>
        <Text {...textProps} style={styles.amount}>
          Min. offer
        </Text>
        <Text {...textProps} style={[styles.amount, styles.lastHeader]}>
          Price
        </Text>
      </View>
    </View>
  );
}

export function ListingRow({
  listing,
  onEdit,
}: {
  listing: Listing;
  onEdit: () => void;
}): ReactNode {
  const styles = useListingTableStyles();
  const { isDesktop } = useTheme();
  const { name, method, currency, priceMinor, minOfferMinor, viewCount, offerCount } = listing;
  const price = priceMinor === null ? 'No price' : formatAskingPrice(priceMinor, currency);
  const editLabel = `${price}, edit ${toDisplayName(name)}`;
  const holdBadge = listing.purchasableAt && <Badge tone="warning" label="On hold" />;
  const saleTabHref = `/domains/${name}?tab=sale`;
  const openSaleTab = (): void => router.push(saleTabHref);

  if (!isDesktop) {
    const details = [
      SALE_METHOD_LABELS[method],
      formatCount(viewCount, 'view'),
      offerCount > 0 && formatCount(offerCount, 'offer'),
    ];
    return (
      <ListRow
        bordered
        title={<DomainName name={name} numberOfLines={1} />}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={holdBadge}
        onPress={openSaleTab}
        actions={
          <View style={styles.priceButton}>
            <Button label={price} accessibilityLabel={editLabel} requiresNetwork onPress={onEdit} />
          </View>
        }
      />
    );
  }
  return (
    <View style={styles.row}>
      <Touchable {...getLinkProps(saleTabHref, openSaleTab)} style={styles.name}>
        <DomainName name={name} numberOfLines={1} />
        {holdBadge}
      </Touchable>
      <Text color="secondary" style={styles.count}>
        {formatCount(viewCount)}
      </Text>
      <Text color={offerCount > 0 ? 'text' : 'secondary'} style={styles.count}>
        {formatCount(offerCount)}
      </Text>
      <Touchable aria-label={editLabel} requiresNetwork style={styles.terms} onPress={onEdit}>
        <Text style={styles.method}>{SALE_METHOD_LABELS[method]}</Text>
        <Text color="secondary" style={styles.amount}>
          {minOfferMinor === null ? '–' : formatAskingPrice(minOfferMinor, currency)}
        </Text>
        <Text
          weight="medium"
          color={priceMinor === null ? 'secondary' : 'text'}
          style={styles.amount}
        >
          {price}
        </Text>
        <Icon icon={Pencil} size={14} />
      </Touchable>
    </View>
  );
}
