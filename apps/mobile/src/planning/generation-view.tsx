import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Spinner } from '@/ui/spinner';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import type { Generation } from './use-generation';

/** The wait for a plan, or the ways on when none came. It fills the body of a Screen. */
export function GenerationView({ generation }: { generation: Generation }): ReactNode {
  const cancel = <Button variant="quiet" label="Cancel" onPress={generation.cancel} />;

  if (generation.status === 'failed') {
    return (
      <Stack grow justify="center" role="alert">
        <EmptyState
          icon={CloudOff}
          title="I couldn’t reach the planner"
          message="Check your connection and try again, or start now with a standard plan for your level and goal."
          action={{ label: 'Retry', onPress: generation.retry }}
        >
          <Button variant="secondary" label="Use a standard plan" onPress={generation.takeStandardPlan} />
          {cancel}
        </EmptyState>
      </Stack>
    );
  }
  return (
    <Stack grow gap={12} align="center" justify="center">
      <Spinner label="Making your plan" />
      <Text variant="title" level={2} centered>
        Making your plan
      </Text>
      <Text color="muted" centered>
        I’m choosing four weeks of workouts for you.
      </Text>
      {cancel}
    </Stack>
  );
}
