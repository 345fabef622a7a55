import type { Video } from '@coach/core/catalogue/video';
import Bars from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMinutes } from '@/ui/format';
import { Icon, type Glyph } from '@/ui/icon';
import { LEVEL_LABEL } from '@/ui/labels';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';

/** "Mat, dumbbells". */
function equipmentLine(equipment: string[]): string {
  const line = equipment.join(', ') || 'no equipment';
  return line.charAt(0).toUpperCase() + line.slice(1);
}

function Fact({ icon, children }: { icon: Glyph; children: string }): ReactNode {
  return (
    <Inline gap={4} style={styles.shrinks}>
      <Icon glyph={icon} size={16} />
      <Text variant="label" style={styles.shrinks}>
        {children}
      </Text>
    </Inline>
  );
}

export function VideoFacts({
  durationSec,
  level,
  equipment,
}: Pick<Video, 'durationSec' | 'level' | 'equipment'>): ReactNode {
  return (
    <Inline wrap style={styles.facts}>
      <Fact icon={Clock}>{formatMinutes(durationSec)}</Fact>
      <Fact icon={Bars}>{LEVEL_LABEL[level]}</Fact>
      <Fact icon={Dumbbell}>{equipmentLine(equipment)}</Fact>
    </Inline>
  );
}

const styles = StyleSheet.create({ facts: { columnGap: 16, rowGap: 4 }, shrinks: { flexShrink: 1 } });
