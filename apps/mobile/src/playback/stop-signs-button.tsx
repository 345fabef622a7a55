import { stopSignsFor } from '@coach/core/playback/stop-signs';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactNode } from 'react';
import { useRecords } from '@/store/use-records';
import { IconButton } from '@/ui/icon-button';
import { Note } from '@/ui/note';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

const TITLE = 'Signs to stop';

function StopSignsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const limits = useRecords(({ fit }) => fit.limits);
  return (
    <Sheet title={TITLE} subtitle="Effort is normal. These are not." onClose={onClose}>
      {stopSignsFor(limits).map(({ title, signs, advice }) => (
        <Section key={title} title={title}>
          <Stack role="list" gap={4}>
            {signs.map((sign) => (
              <Inline key={sign} role="listitem" gap={8} align="flex-start">
                <Text aria-hidden color="brand">
                  •
                </Text>
                <Text grow>{sign}</Text>
              </Inline>
            ))}
          </Stack>
          <Note icon={Stethoscope}>{advice}</Note>
        </Section>
      ))}
    </Sheet>
  );
}

export function StopSignsButton({ onOpen }: { onOpen: () => void }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function open(): void {
    onOpen();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon={OctagonAlert} label={TITLE} onPress={open} />
      {isOpen && <StopSignsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
