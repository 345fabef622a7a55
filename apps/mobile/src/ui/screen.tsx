import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from './layout';
import { Page } from './page';
import { PinnedFooter } from './pinned-footer';
import { ScreenHeader, type HeaderProps } from './screen-header';
import { useColors } from './theme';
import { WIDTH, type Space } from './tokens';

interface Props extends HeaderProps {
  children: ReactNode;
  /** Takes the header's place, edge to edge and under the status bar. The body then shows the title. */
  hero?: ReactNode;
  /** Pinned under the body. */
  footer?: ReactNode;
  /** False when the body is a list that scrolls by itself. */
  scroll?: boolean;
  /** Stays one column on wide windows. */
  narrow?: boolean;
  gap?: Space;
}

export function Screen({
  children,
  hero,
  footer,
  scroll = true,
  narrow,
  gap = 12,
  ...header
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { gutter, short, size } = useLayout();
  const column = [styles.column, { maxWidth: (narrow ? WIDTH.column : WIDTH.content) + 2 * gutter }];
  const bottom = Math.max(insets.bottom, 16);
  const pinned = !scroll || !short;

  const foot = footer !== undefined && (
    <View style={[column, styles.footer, { paddingHorizontal: gutter, paddingBottom: bottom }]}>
      {footer}
    </View>
  );
  const padding = {
    paddingHorizontal: gutter,
    paddingTop: hero ? 16 : insets.top + (size === 'phone' || short ? 12 : 24),
    paddingBottom: !scroll ? 0 : foot ? 16 : bottom,
  };
  const body = (
    <>
      {hero !== undefined && <View style={column}>{hero}</View>}
      <View style={[column, scroll ? styles.tall : styles.fill, padding, { gap }]}>
        {hero === undefined && <ScreenHeader {...header} />}
        {children}
      </View>
    </>
  );

  return (
    <Page
      title={header.title}
      style={[
        styles.fill,
        { backgroundColor: colors.canvas, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {scroll ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tall}>
            {body}
            {!pinned && foot}
          </ScrollView>
        ) : (
          body
        )}
        {pinned && foot && <PinnedFooter>{foot}</PinnedFooter>}
      </KeyboardAvoidingView>
      {hero === undefined && (
        <View style={[styles.statusBar, { height: insets.top, backgroundColor: colors.canvas }]} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tall: { flexGrow: 1 },
  column: { alignSelf: 'center', width: '100%' },
  footer: { gap: 8, paddingTop: 12 },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
});
