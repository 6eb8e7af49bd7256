import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '@/components/app/services';
import { useUnits } from '@/components/app/useUnits';
import { GuessFirstSwitch } from '@/components/practice/GuessFirstSwitch';
import { ActionCard } from '@/components/ui/ActionCard';
import { Card } from '@/components/ui/Card';
import { Choices, type Choice } from '@/components/ui/Choices';
import { LabelledSwitch } from '@/components/ui/LabelledSwitch';
import { SectionTitle } from '@/components/ui/ornaments';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { calibrationChanged, UNCALIBRATED } from '@/store/calibration';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settings';
import type { Units } from '@/types/settings';
import { DeleteAllData } from './DeleteAllData';
import { ExportCard } from './ExportCard';
import { PlanSection } from './PlanSection';

const UNITS: Choice<Units>[] = [
  { value: 'ft', label: 'Feet' },
  { value: 'm', label: 'Metres' },
];

export function SettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const settings = useAppSelector((state) => state.settings);
  const level = useAppSelector((state) => state.calibration.level);
  const currentUnits = useUnits();

  // What walks have learnt goes now. The level's calibration stands until a new one replaces it.
  function recalibrate(): void {
    dispatch(calibrationChanged({ ...UNCALIBRATED, level }));
    router.navigate('/calibrate');
  }

  return (
    <Screen frame="tab">
      <Text role="heading" variant="title">
        Settings
      </Text>
      <PlanSection />

      <SectionTitle>On the green</SectionTitle>
      <Card>
        <Text variant="row">Units</Text>
        <Choices
          label="Units"
          choices={UNITS}
          value={currentUnits}
          onChange={(units) => dispatch(settingsChanged({ units }))}
        />
      </Card>
      <Card>
        <LabelledSwitch
          label="Haptics"
          hint="At each step, and as the ball drops"
          isOn={settings.haptics}
          onChange={(haptics) => dispatch(settingsChanged({ haptics }))}
        />
      </Card>
      <Card>
        <GuessFirstSwitch />
      </Card>
      {device.platform === 'ios' && (
        <ActionCard
          icon="flash-outline"
          title="One press to a read"
          hint="Siri, Action Button and Control Center"
          onPress={() => router.navigate('/shortcuts')}
        />
      )}
      <ActionCard
        icon="locate-outline"
        title="Recalibrate"
        hint="After changing the phone’s case"
        onPress={recalibrate}
      />
      <ActionCard
        icon="book-outline"
        title="How reads work"
        hint="And when the Rules allow them"
        onPress={() => router.navigate('/how-reads-work')}
      />

      <SectionTitle>Your data</SectionTitle>
      <Text variant="hint" tone="secondary" centred>
        Your reads and rounds stay on this phone and in its own backup. There is no account.
      </Text>
      <Card>
        <LabelledSwitch
          label="Crash reports"
          hint="Allows a report if a screen fails. This version sends none."
          isOn={settings.crashReports}
          onChange={(crashReports) => dispatch(settingsChanged({ crashReports }))}
        />
      </Card>
      <ExportCard />
      <DeleteAllData />
      <Text variant="hint" tone="secondary" centred>
        Borrowline {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
