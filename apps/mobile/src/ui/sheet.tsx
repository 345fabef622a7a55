import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { useLayout } from './layout';
import { Inline, Stack } from './stack';
import { Text } from './text';
import { GroundContext, useColors } from './theme';
import { RADIUS, WIDTH } from './tokens';

interface Props {
  title: string;
  subtitle?: string;
  /** A thumbnail before the title. */
  leading?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view under the scrolling content, where there is the height for it. */
  footer?: ReactNode;
}

/** Open for as long as it is rendered. A sheet on phones, a centred dialog on anything wider. */
export function Sheet({ title, subtitle, leading, onClose, children, footer }: Props): ReactNode {
  const colors = useColors('page');
  const insets = useSafeAreaInsets();
  const { size, short, cramped, largeText } = useLayout();
  const centred = size !== 'phone';
  const subheading = subtitle !== undefined && (
    <Text variant="small" color="muted">
      {subtitle}
    </Text>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GroundContext value="page">
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.scrim,
            centred && styles.centred,
            { backgroundColor: colors.scrim, paddingTop: insets.top + 16 },
          ]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              { backgroundColor: colors.card },
              centred ? styles.dialog : { paddingBottom: insets.bottom },
            ]}
          >
            {!centred && <View style={[styles.handle, { backgroundColor: colors.outline }]} />}
            <Inline gap={12} style={styles.header}>
              {!cramped && leading}
              <Stack grow>
                <Text variant="title" level={2}>
                  {title}
                </Text>
                {!largeText && subheading}
              </Stack>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </Inline>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {largeText && subheading}
              {children}
              {short && footer}
            </ScrollView>
            {!short && footer !== undefined && <View style={styles.footer}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </GroundContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  dialog: {
    overflow: 'hidden',
    width: WIDTH.dialog,
    marginBottom: 16,
    paddingTop: 8,
    borderRadius: RADIUS.panel,
  },
  handle: { alignSelf: 'center', width: 40, height: 4, marginTop: 8, borderRadius: RADIUS.pill },
  header: { paddingHorizontal: 20, paddingTop: 12, paddingBottom: 8 },
  content: { gap: 12, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20 },
  footer: { gap: 8, paddingHorizontal: 20, paddingBottom: 20 },
});
