import type { ComponentProps, ReactNode } from 'react';
import { Text } from '@/ui/text';
import { TYPE } from '@/ui/tokens';
import { usePanelSize } from './panel-size';

interface Props extends ComponentProps<typeof Text> {
  /** The share of its usual size. */
  shrink?: number;
}

/** Text that is read from a mat, and so grows on a laptop, which stands further away. */
export function PanelText({ shrink = 1, variant = 'body', style, ...rest }: Props): ReactNode {
  const scale = usePanelSize().typeScale * shrink;
  const { fontSize = 0, lineHeight = 0, letterSpacing = 0 } = TYPE[variant];
  const scaled = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: letterSpacing * scale,
  };
  return <Text variant={variant} style={[scaled, style]} {...rest} />;
}
