import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FormScrollView } from '@/ui/form-scroll-view';
import { Column, Row } from '@/ui/layout';
import { Logo } from '@/ui/logo';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { radii } from '@/ui/tokens';
import { useDocumentTitle } from '@/ui/use-document-title';

interface AuthFrameProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** The frame of the screens that work without a session. */
export function AuthFrame({ title, description, children }: AuthFrameProps): ReactNode {
  const styles = useStyles();
  useDocumentTitle(title);
  return (
    <SafeAreaView role="main" style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <FormScrollView contentContainerStyle={styles.content}>
          <Column gap={24} style={styles.panel}>
            <Row>
              <Logo size={28} />
              <Text variant="heading">Domain Manager</Text>
            </Row>
            <Column gap={4}>
              <Text role="heading" aria-level={1} variant="title">
                {title}
              </Text>
              {description !== undefined && <Text color="secondary">{description}</Text>}
            </Column>
            <Column gap={16}>{children}</Column>
          </Column>
        </FormScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, isDesktop }) => ({
  page: { flex: 1, backgroundColor: isDesktop ? colors.canvas : colors.surface },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: isDesktop ? 'center' : 'flex-start',
    paddingHorizontal: 24,
    paddingVertical: 48,
  },
  panel: {
    width: '100%',
    maxWidth: 420,
    ...(isDesktop && {
      padding: 32,
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    }),
  },
}));
