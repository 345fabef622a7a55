import type { Video } from '@coach/core/catalogue/video';
import { neutralTwinOf, type Hint } from '@coach/core/live/discretion';
import type { ReactNode } from 'react';
import { useCatalogue } from '@/media/catalogue';
import { VideoRow } from '@/media/video-row';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Surface } from '@/ui/surface';
import { Text } from '@/ui/text';

const MADE_FOR: Record<Hint, string> = {
  pregnant: 'pregnancy',
  postpartum: 'the months after birth',
  knees: 'sore knees',
};

interface Props {
  video: Video;
  hint: Hint;
  onChoose: (video: Video) => void;
}

/** Asked before anything is sent, when the workout's name says something about her. */
export function HintQuestion({ video, hint, onChoose }: Props): ReactNode {
  const twin = neutralTwinOf(video, useCatalogue());
  return (
    <Screen narrow back gap={16} title="Before you invite her">
      <Text>
        {video.title} is made for {MADE_FOR[hint]}. If you host it, your friend and the server will see that,
        and could guess why you chose it.
      </Text>
      {twin && (
        <Surface tone="deep" radius="panel" padding={20} gap={8}>
          <Text variant="heading" level={2}>
            Keep it private
          </Text>
          <Text color="muted">
            This one says nothing about you. I’ll still swap moves to suit your answers in “Make it fit”, and
            only you will see that.
          </Text>
          <VideoRow video={twin} />
          <Button label="Host this one instead" onPress={() => onChoose(twin)} />
        </Surface>
      )}
      <Button variant="secondary" label={`Host ${video.title} anyway`} onPress={() => onChoose(video)} />
    </Screen>
  );
}
