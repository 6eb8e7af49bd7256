import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import type { Tone } from './Text';
import { usePalette } from './theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, tone = 'accent' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
