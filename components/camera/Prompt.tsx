import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useHasLargeText } from '@/components/ui/useHasLargeText';

interface Props {
  /** The step's name, whatever its wording. */
  step: string;
  title: string;
  detail: string;
  /** Shown with large text, where the detail would cover the view. */
  brief?: string;
  /** For a screen that announces the step along with something else. */
  isSilent?: boolean;
}

/** What the golfer should do now. A screen reader says it as it changes. */
export function Prompt({ step, title, detail, brief = detail, isSilent }: Props): ReactNode {
  const hasLargeText = useHasLargeText();
  useAnnouncement(isSilent ? null : `${title}. ${detail}`);
  return (
    <View testID={`step-${step}`} style={styles.prompt}>
      <Text role="heading" variant="smallFigure" centred>
        {title}
      </Text>
      <Text centred>{hasLargeText ? brief : detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { gap: 4 } });
