import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/icon-button';
import { useLayout } from '@/ui/layout';
import { Medallion } from '@/ui/medallion';
import { Page } from '@/ui/page';
import { PinnedFooter } from '@/ui/pinned-footer';
import { Stack } from '@/ui/stack';
import { Surface } from '@/ui/surface';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, WIDTH } from '@/ui/tokens';

interface Props {
  heading: string;
  summary: string;
  onResume?: () => void;
  onLeave: () => void;
  children: ReactNode;
  footer: ReactNode;
}

/** Below this height a pinned footer would leave too little of the form in view. */
const SHORT_WINDOW = 600;

/** A sheet over the deep ground: part of the page and not a Modal, so that a question can open above it. */
export function AfterWorkoutLayout({
  heading,
  summary,
  onResume,
  onLeave,
  children,
  footer,
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { size, height, cramped } = useLayout();
  const isPinned = size === 'phone' && height >= SHORT_WINDOW && !cramped;
  const foot = (
    <Stack gap={12} style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 20) }]}>
      {footer}
    </Stack>
  );

  return (
    <Page
      title="How did it go?"
      style={[styles.fill, { backgroundColor: colors.deep, paddingTop: insets.top }]}
    >
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={[
            styles.tall,
            size !== 'phone' && styles.column,
            size === 'laptop' && styles.split,
          ]}
        >
          <Surface
            tone="deep"
            padding={24}
            gap={8}
            style={[styles.hero, size === 'phone' && styles.tall, size === 'laptop' && styles.beside]}
          >
            {onResume && (
              <IconButton icon={ArrowLeft} label="Back to workout" onPress={onResume} style={styles.back} />
            )}
            <IconButton icon={X} label="Leave without saving" onPress={onLeave} style={styles.leave} />
            <Medallion of={Check} tone="accent" size={56} />
            <Text variant="display" level={1} centered>
              {heading}
            </Text>
            <Text color="muted" centered>
              {summary}
            </Text>
          </Surface>
          <View style={[size === 'phone' ? styles.sheet : styles.dialog, { backgroundColor: colors.card }]}>
            <View style={styles.form}>{children}</View>
            {!isPinned && foot}
          </View>
        </ScrollView>
        {isPinned && <PinnedFooter ground="card">{foot}</PinnedFooter>}
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tall: { flexGrow: 1 },
  column: { alignSelf: 'center', justifyContent: 'center', width: WIDTH.dialog, paddingBottom: 24 },
  split: { flexDirection: 'row', alignItems: 'center', gap: 24, width: 2 * WIDTH.dialog, paddingTop: 24 },
  beside: { flex: 1, alignSelf: 'stretch' },
  hero: { alignItems: 'center', justifyContent: 'center', minHeight: 200 },
  back: { position: 'absolute', top: 12, left: 20 },
  leave: { position: 'absolute', top: 12, right: 20 },
  sheet: { borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  dialog: { width: WIDTH.dialog, borderRadius: RADIUS.panel },
  form: { paddingHorizontal: 20, paddingTop: 24, paddingBottom: 8 },
  footer: { paddingHorizontal: 20, paddingTop: 12 },
});
