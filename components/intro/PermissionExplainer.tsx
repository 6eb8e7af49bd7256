import { useState, type ReactNode } from 'react';
import type { PitchPoint } from '@/components/access/Pitch';
import { useServices } from '@/components/app/services';
import { Button } from '@/components/ui/Button';
import { IntroStep } from './IntroStep';

const USES: PitchPoint[] = [
  {
    icon: 'camera-outline',
    title: 'Camera',
    detail: 'Follows the turf as you walk, times a rolling ball and shows your line.',
  },
  {
    icon: 'compass-outline',
    title: 'Motion',
    detail: 'Finds true level, from which every slope is measured.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Worked out on your phone',
    detail: 'No account and no signal needed. No picture is kept or sent.',
  },
];

export function PermissionExplainer({ onDone }: { onDone: () => void }): ReactNode {
  const { camera, motion } = useServices();
  const [isAsking, setIsAsking] = useState(false);

  // The intro goes on whatever the answers. A screen that needs what was refused says so then.
  async function ask(): Promise<void> {
    setIsAsking(true);
    await Promise.allSettled([camera.requestAccess(), motion.requestAccess()]);
    onDone();
  }

  return (
    <IntroStep
      title="Camera and motion"
      subtitle="Your phone asks about the camera next. You can change your mind in its Settings."
      points={USES}
      footer={<Button label="Continue" isBusy={isAsking} onPress={ask} />}
    />
  );
}
