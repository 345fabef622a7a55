import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './stack';
import { Surface } from './surface';
import { Text } from './text';
import { useColors } from './theme';

/** Rows with a line between each two. */
export function Divided({ children }: { children: ReactNode }): ReactNode {
  const line = { borderTopWidth: 1, borderTopColor: useColors().line };
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && line}>
            {row}
          </View>
        ))}
    </View>
  );
}

/** Divided rows on a card. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap={8}>
      {title !== undefined && (
        <Text variant="label" color="muted" level={2}>
          {title}
        </Text>
      )}
      <Surface padding={0} style={styles.card}>
        <Divided>{children}</Divided>
      </Surface>
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { paddingLeft: 16, paddingRight: 16 } });
