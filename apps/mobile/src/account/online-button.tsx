import type { ComponentProps, ReactNode } from 'react';
import { useOnline } from '@/services/use-online';
import { Button } from '@/ui/button';

/** A button for something that needs the server. */
export function OnlineButton(props: ComponentProps<typeof Button>): ReactNode {
  return useOnline() ? <Button {...props} /> : <Button {...props} disabled reason="Needs internet" />;
}
