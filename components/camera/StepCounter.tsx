import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useGlassStyles } from './glass';

export function StepCounter({ step, of }: { step: number; of: number }): ReactNode {
  return (
    <View accessible aria-label={`Step ${step} of ${of}`} style={useGlassStyles().disc}>
      <Text variant="row" tone="accent" maxFontSizeMultiplier={1.3}>
        {step}/{of}
      </Text>
    </View>
  );
}
