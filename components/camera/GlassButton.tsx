import type { ComponentProps, ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useGlassStyles } from './glass';

/** An icon button that stays readable over the camera. */
export function GlassButton(props: Omit<ComponentProps<typeof IconButton>, 'style'>): ReactNode {
  return <IconButton tone="text" style={useGlassStyles().disc} {...props} />;
}
