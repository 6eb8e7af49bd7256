import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Image, StyleSheet, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { LabelledSwitch } from '@/components/ui/LabelledSwitch';
import { Text } from '@/components/ui/Text';
import type { FakeSharing, SharedItem } from '../sharing.fake';
import { PanelSection } from './PanelSection';

export function SharingSection({ sharing }: { sharing: FakeSharing }): ReactNode {
  const latest = useSyncExternalStore(sharing.onShare, () => sharing.shared.at(-1));
  const [isFailing, setIsFailing] = useState(sharing.isFailing);
  return (
    <PanelSection title="Share sheet">
      <LabelledSwitch
        label="Sharing fails"
        isOn={isFailing}
        onChange={(isOn) => {
          sharing.setFailing(isOn);
          setIsFailing(isOn);
        }}
      />
      {latest && <Shared item={latest} />}
    </PanelSection>
  );
}

function Shared({ item }: { item: SharedItem }): ReactNode {
  if ('view' in item) return <SharedImage item={item} />;
  return (
    <>
      <Text variant="row">{item.name}</Text>
      <Text selectable variant="hint" tone="secondary" numberOfLines={12}>
        {item.text}
      </Text>
    </>
  );
}

function SharedImage({ item }: { item: { view: View } }): ReactNode {
  const [uri, setUri] = useState<string>();
  useEffect(() => void captureRef(item.view, { result: 'data-uri' }).then(setUri), [item]);
  if (!uri) return null;
  return (
    <Image aria-label="Shared image" source={{ uri }} resizeMode="contain" style={styles.image} />
  );
}

const styles = StyleSheet.create({ image: { height: 400 } });
