import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Note } from '@/ui/note';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { EFFORT_SCALE } from './effort-scale';

const QUESTION = 'How hard did it feel?';
const OPTIONS = EFFORT_SCALE.map(({ effort, word }) => ({
  value: effort,
  label: String(effort),
  detail: word,
}));

interface Props {
  value: number | undefined;
  onChange: (effort: number) => void;
}

export function EffortPicker({ value, onChange }: Props): ReactNode {
  const chosen = EFFORT_SCALE.find(({ effort }) => effort === value);
  return (
    <Section title={QUESTION}>
      <Segmented
        label={QUESTION}
        columns={5}
        variant="stat"
        options={OPTIONS}
        value={value}
        onChange={onChange}
      />
      <Note icon={MessageCircle}>
        {chosen ? `${chosen.word}: ${chosen.test}.` : 'Think of how easily you could talk.'}
      </Note>
    </Section>
  );
}
