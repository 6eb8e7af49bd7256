import { useSyncExternalStore, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { LabelledSwitch } from '@/components/ui/LabelledSwitch';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { DESTINATIONS, linkTo } from '@/lib/glance/links';
import type { FakeGlance } from '../glance.fake';
import { PanelSection } from './PanelSection';

export function GlanceSection({ glance }: { glance: FakeGlance }): ReactNode {
  const { widget, activities, areActivitiesOn } = useSyncExternalStore(
    glance.onChange,
    () => glance.surfaces,
  );
  const activity = activities.at(0);
  return (
    <PanelSection title="Lock Screen">
      <Surface
        name="Live Activity"
        lines={activity ? [activity.title, activity.spoken] : ['None']}
      />
      {activity && <Chip label="Swipe it away" onPress={() => glance.swipeActivityAway()} />}
      <LabelledSwitch
        label="Live Activities allowed"
        isOn={areActivitiesOn}
        onChange={(areOn) => glance.setActivitiesOn(areOn)}
      />
      {widget && (
        <Surface
          name="Widget"
          lines={[widget.speed, ...Object.values(widget.round ?? {}), widget.action.url]}
        />
      )}
      <Row>
        {DESTINATIONS.map(linkTo).map((url) => (
          <Chip key={url} label={url} onPress={() => glance.openLink(url)} />
        ))}
      </Row>
    </PanelSection>
  );
}

function Surface({ name, lines }: { name: string; lines: string[] }): ReactNode {
  return (
    <Card role="group" aria-label={name}>
      <Text variant="row">{name}</Text>
      <Text variant="hint" tone="secondary">
        {lines.join('\n')}
      </Text>
    </Card>
  );
}
