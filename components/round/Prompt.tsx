import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

interface Props {
  children: string;
  spokenText?: string;
}

/** The line above the keys. The round also changes under a Result, which it must not talk over. */
export function Prompt({ children, spokenText }: Props): ReactNode {
  useAnnouncement(useIsFocused() ? (spokenText ?? children) : null);
  return (
    <Text variant="smallFigure" centred aria-label={spokenText}>
      {children}
    </Text>
  );
}
