import {
  LANDING_THEME_COLORS,
  LANDING_THEME_LABELS,
  type LandingTheme,
} from '@domain-manager/core/listings/landing-themes';
import {
  DEFAULT_LEASE_MONTH_COUNT,
  formatAskingPrice,
} from '@domain-manager/core/listings/listing';
import type { SaleDefaults } from '@domain-manager/core/listings/listing-schemas';
import { calculateFirstInstallment } from '@domain-manager/core/sales/lease-schedule';
import { getPurchaseOptions } from '@domain-manager/core/sales/purchase-options';
import type { ReactNode } from 'react';
import { Platform, Text, View, type TextStyle, type ViewStyle } from 'react-native';
import { radii } from '@/ui/tokens';

const EXAMPLE_PRICE_MINOR = 480_000;

const FONT_FAMILIES: Record<LandingTheme, string> = {
  plain: Platform.select({ android: 'sans-serif', default: 'System' }),
  editorial: Platform.select({
    ios: 'Iowan Old Style',
    android: 'serif',
    default: 'Palatino, P052, Georgia, serif',
  }),
  console: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

function listOptions({
  method,
  currency,
  minOfferMinor,
}: SaleDefaults): { title: string; price: string; action: string }[] {
  const { canBuy, canLease, canOffer } = getPurchaseOptions({
    method,
    minOfferMinor,
    priceMinor: EXAMPLE_PRICE_MINOR,
  });
  const installmentMinor = calculateFirstInstallment(
    EXAMPLE_PRICE_MINOR,
    DEFAULT_LEASE_MONTH_COUNT,
  );
  return [
    canLease && {
      title: 'Lease to own',
      price: `${formatAskingPrice(installmentMinor, currency)}/month`,
      action: 'Start lease',
    },
    canBuy && {
      title: 'Buy now',
      price: formatAskingPrice(EXAMPLE_PRICE_MINOR, currency),
      action: 'Buy now',
    },
    canOffer && {
      title: 'Make an offer',
      price: minOfferMinor ? `From ${formatAskingPrice(minOfferMinor, currency)}` : 'Any amount',
      action: 'Make offer',
    },
  ].filter((option) => option !== false);
}

type PreviewStyles = Record<'page' | 'options' | 'option' | 'laterOption', ViewStyle> &
  Record<
    'eyebrow' | 'name' | 'tld' | 'headline' | 'title' | 'price' | 'button' | 'primaryButton',
    TextStyle
  >;

function createPreviewStyles(theme: LandingTheme): PreviewStyles {
  const colors = LANDING_THEME_COLORS[theme];
  const isPlain = theme === 'plain';
  const isEditorial = theme === 'editorial';
  const text = { fontFamily: FONT_FAMILIES[theme], color: colors.text };
  const textAlign = isEditorial ? 'center' : 'left';
  const textTransform = isPlain ? 'none' : 'uppercase';
  const fontStyle = isEditorial ? 'italic' : 'normal';
  const fontWeight = isEditorial ? '400' : '700';
  const tldColors = { plain: colors.secondary, editorial: colors.text, console: colors.accent };
  return {
    page: {
      gap: 4,
      padding: 20,
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: colors.border,
      backgroundColor: colors.page,
    },
    eyebrow: { ...text, textAlign, textTransform, color: colors.accent, fontSize: 12 },
    name: { ...text, textAlign, fontWeight, fontSize: 30, letterSpacing: -0.6 },
    tld: { fontStyle, color: tldColors[theme], fontWeight: isPlain ? '400' : fontWeight },
    headline: { ...text, textAlign, fontStyle, color: colors.secondary, fontSize: 14 },
    options: {
      marginTop: 12,
      borderColor: isEditorial ? colors.text : colors.border,
      backgroundColor: colors.surface,
      ...(isPlain
        ? { borderWidth: 1, borderRadius: radii.card }
        : { borderTopWidth: 1, borderBottomWidth: 1 }),
    },
    option: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingVertical: 12,
      paddingHorizontal: isPlain ? 12 : 0,
    },
    laterOption: { borderTopWidth: 1, borderColor: colors.border },
    title: {
      ...text,
      textTransform,
      color: isEditorial ? colors.accent : colors.text,
      fontSize: 12,
    },
    price: { ...text, fontWeight, fontSize: 20 },
    button: {
      ...text,
      paddingHorizontal: 14,
      paddingVertical: 8,
      borderWidth: 1,
      borderRadius: isPlain ? radii.control : 0,
      borderColor: colors.control,
      fontSize: 13,
      fontWeight: '600',
    },
    primaryButton: {
      color: colors.onAccent,
      borderColor: colors.accent,
      backgroundColor: colors.accent,
    },
  };
}

/** A drawing of the landing page for an example name, which needs no web view and no request. */
export function LandingPreview({ defaults }: { defaults: SaleDefaults }): ReactNode {
  const styles = createPreviewStyles(defaults.theme);
  return (
    <View
      accessible
      role="img"
      aria-label={`Example sale page in the ${LANDING_THEME_LABELS[defaults.theme]} theme`}
      style={styles.page}
    >
      <Text style={styles.eyebrow}>This domain is for sale</Text>
      <Text style={styles.name}>
        example<Text style={styles.tld}>.com</Text>
      </Text>
      {defaults.headline ? <Text style={styles.headline}>{defaults.headline}</Text> : null}
      <View style={styles.options}>
        {listOptions(defaults).map(({ title, price, action }, index) => (
          <View key={title} style={[styles.option, index > 0 && styles.laterOption]}>
            <View>
              <Text style={styles.title}>{title}</Text>
              <Text style={styles.price}>{price}</Text>
            </View>
            <Text style={[styles.button, index === 0 && styles.primaryButton]}>{action}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
