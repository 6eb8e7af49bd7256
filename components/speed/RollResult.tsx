import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { GROW, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { isGreenSpeed, type Roll } from '@/lib/speed/roll';
import { roundStimpFt } from '@/lib/speed/stimp';
import { RollCard } from './RollCard';
import { StimpFigure } from './StimpFigure';

const NOTES = {
  bothWays: {
    title: 'Slope is cancelled',
    detail: 'The mean is of how quickly each ball slowed, so it lies nearer the uphill roll.',
  },
  oneWay: {
    title: 'Slope isn’t cancelled',
    detail: 'Uphill reads slow and downhill fast. Roll back from the far end for the true speed.',
  },
  tooSloped: {
    title: 'Slope isn’t cancelled',
    detail: 'Level greens run from 6 to 16 ft, so this needs a roll back before it can be saved.',
  },
};

export interface Rolls {
  out: Roll;
  back: Roll | null;
  /** The two together, or the roll out until there is a roll back. */
  mean: Roll;
}

interface Props {
  rolls: Rolls;
  onSave: () => void;
  onRollBack: () => void;
  onStartAgain: () => void;
  onClose: () => void;
}

export function RollResult({ rolls, onSave, onRollBack, onStartAgain, onClose }: Props): ReactNode {
  const { out, back, mean } = rolls;
  const stimpFt = roundStimpFt(mean.stimpFt);
  const canSave = isGreenSpeed(mean);
  const oneWayNote = canSave ? NOTES.oneWay : NOTES.tooSloped;
  const note = back ? NOTES.bothWays : oneWayNote;
  useAnnouncement(`Stimp ${stimpFt} feet. ${note.title}.`);

  const footer = back ? (
    <Button label="Save" onPress={onSave} />
  ) : (
    <Row>
      <Button label="Save" kind="outlined" disabled={!canSave} onPress={onSave} style={GROW} />
      <Button label="Roll back" onPress={onRollBack} style={GROW} />
    </Row>
  );

  return (
    <Screen frame="bare" footer={footer}>
      <View style={styles.topRow}>
        <IconButton icon="close" label="Close" onPress={onClose} />
        <Text role="heading" variant="smallFigure" centred style={GROW}>
          {back ? 'Out and back' : 'One roll'}
        </Text>
        <IconButton icon="refresh" label="Start again" onPress={onStartAgain} />
      </View>
      <StimpFigure label={back ? 'Mean Stimp' : 'Stimp'} stimpFt={stimpFt} />
      <Card kind={back ? 'plain' : 'callout'}>
        <Text variant="row">{note.title}</Text>
        <Text tone="secondary">{note.detail}</Text>
      </Card>
      <RollCard way="Out" roll={out} />
      {back && <RollCard way="Back" roll={back} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACE.gap,
    marginTop: -SPACE.small,
  },
});
