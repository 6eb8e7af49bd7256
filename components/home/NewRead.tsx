import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccess } from '@/components/access/useAccess';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

export function NewRead(): ReactNode {
  if (useAccess('read') === 'logOnly') {
    return (
      <Text variant="hint" tone="secondary" centred>
        Reads are off until your Log only round ends.
      </Text>
    );
  }
  return (
    <Button
      label="New read"
      icon="locate"
      onPress={() => router.navigate('/read')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingVertical: 18 } });
