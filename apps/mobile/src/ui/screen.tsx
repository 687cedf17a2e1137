import { router, type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/query/offline-banner';
import { SCROLLER_TAB_INDEX, useScreenFocus } from './focus-management';
import { FormScrollView } from './form-scroll-view';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { PauseWhenHidden } from './pause-when-hidden';
import { Text } from './text';
import { createStyles, useTheme } from './theme';
import { gutter } from './tokens';
import { useDocumentTitle } from './use-document-title';
import { useSystemBack } from './use-system-back';

/** True below the tab navigator, whose bar already covers the bottom safe area. */
export const TabBarContext = createContext(false);

const maxWidths = { narrow: 720, wide: 1040, full: undefined };

interface ScreenProps {
  title: string;
  /** Replaces the visible title, for example with a `DomainName`. */
  titleContent?: ReactNode;
  /** Secondary text beside the title, such as a count. */
  subtitle?: string;
  /** Shows a back button, which opens this route when there is no history. Omit it on a tab's root. */
  backHref?: Href;
  /** Shows a back button with this handler, for a screen with steps. Android's back button calls it too. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Fixed content between the header and the body, without padding. */
  toolbar?: ReactNode;
  /** A bar that stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Set to false when `children` scrolls itself: the body then has no padding. */
  scroll?: boolean;
  /** Content width on a desktop. Defaults to `narrow`. */
  width?: keyof typeof maxWidths;
  children: ReactNode;
}

export function navigateBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

export function Screen({
  title,
  titleContent,
  subtitle,
  backHref,
  onBack,
  actions,
  toolbar,
  footer,
  scroll = true,
  width = 'narrow',
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { isDesktop, hasLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(TabBarContext);
  const headerRef = useScreenFocus();
  useDocumentTitle(title);
  const handleBack = onBack ?? (backHref === undefined ? undefined : () => navigateBack(backHref));
  useSystemBack(handleBack, onBack !== undefined);
  const columnStyle = [styles.column, { maxWidth: maxWidths[width] }];

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: hasTabBar ? 0 : insets.bottom,
          paddingLeft: isDesktop ? 0 : insets.left,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <OfflineBanner />
        <View ref={headerRef} style={styles.headerBar}>
          <View style={[columnStyle, styles.header]}>
            {handleBack && (
              <View style={styles.backButton}>
                <IconButton icon={ChevronLeft} label="Back" onPress={handleBack} />
              </View>
            )}
            <Row
              align="baseline"
              wrap={hasLargeText}
              style={[styles.title, handleBack && styles.titleAfterBackButton]}
            >
              {titleContent ?? (
                <Text
                  role="heading"
                  aria-level={1}
                  variant={handleBack || isDesktop ? 'heading' : 'title'}
                  numberOfLines={hasLargeText ? 2 : 1}
                >
                  {title}
                </Text>
              )}
              {subtitle !== undefined && (
                <Text color="secondary" numberOfLines={1} style={styles.subtitle}>
                  {subtitle}
                </Text>
              )}
            </Row>
            {actions}
          </View>
        </View>
        {toolbar ? <View style={columnStyle}>{toolbar}</View> : null}
        {scroll ? (
          <FormScrollView
            tabIndex={SCROLLER_TAB_INDEX}
            contentContainerStyle={[columnStyle, styles.content]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[columnStyle, styles.fill]}>
            <PauseWhenHidden>{children}</PauseWhenHidden>
          </View>
        )}
        {footer ? (
          <View style={styles.footerBar}>
            <View style={[columnStyle, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, isDesktop, hasLargeText }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  headerBar: { borderBottomWidth: isDesktop ? 1 : 0, borderColor: colors.border, outlineWidth: 0 },
  header: {
    minHeight: isDesktop ? sizes.header - 1 : sizes.header,
    paddingHorizontal: gutter,
    flexDirection: 'row',
    flexWrap: hasLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  // With large text the actions wrap below the title, which stays beside the back button.
  title: {
    paddingVertical: 6,
    rowGap: 0,
    ...(hasLargeText ? { flexGrow: 1, maxWidth: '100%' } : { flex: 1 }),
  },
  titleAfterBackButton: hasLargeText ? { maxWidth: '90%' } : {},
  backButton: isDesktop
    ? { marginLeft: -8, marginRight: -4 }
    : { marginLeft: -14, marginRight: -10 },
  subtitle: { flexShrink: 100 },
  content: {
    flexGrow: 1,
    padding: gutter,
    paddingTop: isDesktop ? 24 : 8,
    gap: isDesktop ? 24 : 16,
  },
  footerBar: { borderTopWidth: 1, borderColor: colors.border },
  footer: { paddingHorizontal: gutter, paddingVertical: 12, gap: 8 },
}));
