import { EQUIPMENT, LIMITS, type Equipment, type Fit, type Limit } from '@coach/core/profile/fit';
import Armchair from 'lucide-react-native/icons/armchair';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Loop from 'lucide-react-native/icons/infinity';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { Chip } from '@/ui/chip';
import { Choice } from '@/ui/choice';
import { Icon, type Glyph } from '@/ui/icon';
import { EQUIPMENT_LABEL, LIMIT_LABEL } from '@/ui/labels';
import { Note } from '@/ui/note';
import { Section } from '@/ui/section';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { toggled } from './toggled';

const EQUIPMENT_ICON: Record<Equipment, Glyph> = { chair: Armchair, dumbbells: Dumbbell, band: Loop };

const ADVICE: Partial<Record<Limit, string>> = {
  pregnant: 'Check with your doctor or midwife before you start, and again as your pregnancy goes on.',
  postpartum:
    'Check with your doctor or midwife before you start. Keep this on for 12 weeks after the birth, or for as long as you have symptoms.',
};

export function FitFields({ fit, onChange }: { fit: Fit; onChange: (fit: Fit) => void }): ReactNode {
  const advice = fit.limits.flatMap((limit) => ADVICE[limit] ?? []);
  return (
    <Stack gap={24}>
      <Section title="What do you have?">
        <Stack gap={8}>
          {EQUIPMENT.map((item) => (
            <Choice
              key={item}
              kind="checkbox"
              title={EQUIPMENT_LABEL[item]}
              leading={<Icon glyph={EQUIPMENT_ICON[item]} />}
              selected={fit.equipment.includes(item)}
              onPress={() => onChange({ ...fit, equipment: toggled(fit.equipment, item) })}
            />
          ))}
        </Stack>
      </Section>
      <Section title="Anything I should know?">
        <Inline gap={8}>
          <Icon glyph={Lock} size={16} color="brand" />
          <Text variant="label" color="brand" grow>
            Optional, and kept on this device
          </Text>
        </Inline>
        <Inline wrap gap={8}>
          {LIMITS.map((limit) => (
            <Chip
              key={limit}
              icon={Plus}
              label={LIMIT_LABEL[limit]}
              selected={fit.limits.includes(limit)}
              onPress={() => onChange({ ...fit, limits: toggled(fit.limits, limit) })}
            />
          ))}
        </Inline>
        {advice.map((sentence) => (
          <Note key={sentence} icon={Stethoscope}>
            {sentence}
          </Note>
        ))}
        {advice.length === 0 && (
          <Text variant="small" color="muted">
            If you’re recovering from an injury or in pain, ask your doctor before you start.
          </Text>
        )}
      </Section>
    </Stack>
  );
}
