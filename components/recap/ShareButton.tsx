import { useState, type ReactNode, type RefObject } from 'react';
import type { View } from 'react-native';
import { useServices } from '@/components/app/services';
import { Button } from '@/components/ui/Button';
import { GROW } from '@/components/ui/Row';
import { showToast } from '@/components/ui/toast';
import { useHasLargeText } from '@/components/ui/useHasLargeText';

export function ShareButton({ view }: { view: RefObject<View | null> }): ReactNode {
  const { sharing } = useServices();
  const [isSharing, setIsSharing] = useState(false);

  async function share(): Promise<void> {
    setIsSharing(true);
    try {
      await sharing.shareView(view);
    } catch {
      showToast('error', 'Couldn’t share the card. Try again.');
    }
    setIsSharing(false);
  }

  return (
    <Button
      label="Share"
      icon={useHasLargeText() ? undefined : 'share-outline'}
      isBusy={isSharing}
      onPress={share}
      style={GROW}
    />
  );
}
