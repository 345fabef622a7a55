import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Inline, Stack } from '@/ui/stack';

interface Props {
  list: ReactNode;
  preview: ReactNode;
  /** Pinned under the preview. */
  footer: ReactNode;
}

export function TwoPanes({ list, preview, footer }: Props): ReactNode {
  return (
    <Inline grow gap={24} align="stretch">
      <ScrollView tabIndex={0} style={styles.pane} contentContainerStyle={styles.content}>
        {list}
      </ScrollView>
      <Stack gap={8} style={[styles.pane, styles.preview]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {preview}
        </ScrollView>
        {footer}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pane: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  preview: { paddingBottom: 24 },
  content: { gap: 12, paddingBottom: 16 },
});
