import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Medallion } from './ornaments';
import { Text } from './Text';
import { SPACE, usePalette } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  icon: IconName;
  title: string;
  /** Names the cause, or the next step. */
  message: string;
  /** The buttons that take that step. */
  children?: ReactNode;
}

/** A screen's empty or error state. */
export function Notice({ icon, title, message, children }: Props): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.notice}>
      <Medallion>
        <Icon name={icon} size={34} />
      </Medallion>
      <Text role="heading" variant="title" centred>
        {title}
      </Text>
      <Text tone="secondary" centred style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** A screen's waiting state. */
export function Waiting({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View accessible aria-busy aria-label={message} style={styles.notice}>
      <ActivityIndicator aria-hidden size="large" color={usePalette().accent} />
      <Text tone="secondary" centred>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center', gap: SPACE.gap, paddingVertical: SPACE.section },
  message: { marginBottom: SPACE.small },
});
