import type { ReactNode } from 'react';
import { AccountRows } from '@/account/account-rows';
import { APP_NAME } from '@/ui/labels';
import { Medallion } from '@/ui/medallion';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Inline, Stack } from '@/ui/stack';
import { Surface } from '@/ui/surface';
import { Text } from '@/ui/text';
import { TOPICS, type Topic } from './topics';

/** Needs no profile: the stores link to it, and so does anyone who has left the app and wants her account gone. */
export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy" label={APP_NAME} back narrow gap={24}>
      <Surface tone="deep" radius="panel" padding={20} gap={8}>
        <Text variant="title">Your health answers stay with you</Text>
        <Text color="muted">
          I never send them to the server or to a friend. There are no adverts and no tracking, and nothing
          about you is sold.
        </Text>
      </Surface>
      {TOPICS.map((topic) => (
        <TopicSection key={topic.title} {...topic} />
      ))}
      <RowGroup title="Your account">
        <AccountRows purpose="To delete your account" />
      </RowGroup>
    </Screen>
  );
}

function TopicSection({ title, icon, paragraphs }: Topic): ReactNode {
  return (
    <Stack gap={12}>
      <Inline gap={12}>
        <Medallion of={icon} size={36} />
        <Text variant="heading" level={2} grow>
          {title}
        </Text>
      </Inline>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Stack>
  );
}
