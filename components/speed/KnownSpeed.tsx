import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/components/ui/theme';
import { parseStimpFt } from '@/lib/speed/parseStimp';
import {
  FASTEST_STIMP_FT,
  PRESET_NAMES,
  PRESET_STIMP_FT,
  SLOWEST_STIMP_FT,
  SPEED_PRESETS,
  presetOf,
} from '@/lib/speed/stimp';
import type { SpeedPreset } from '@/types/speed';
import { useSetSpeed } from './useSetSpeed';

const PRESET_CHOICES = SPEED_PRESETS.map((preset) => ({
  value: preset,
  label: PRESET_NAMES[preset],
  detail: `${PRESET_STIMP_FT[preset]} ft`,
}));

/** Sets a speed without a roll: a preset, or the figure that the club has posted. */
export function KnownSpeed({ currentStimpFt }: { currentStimpFt: number }): ReactNode {
  const { save } = useSetSpeed();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);

  function edit(text: string): void {
    setTyped(text);
    setError(null);
  }

  function saveKnown(stimpFt: number, preset: SpeedPreset | null): void {
    save({ method: 'preset', stimpFt, preset, rollDistM: null, v0Mps: null });
    edit('');
    Keyboard.dismiss();
  }

  function saveTyped(): void {
    const stimpFt = parseStimpFt(typed);
    if (stimpFt.ok) saveKnown(stimpFt.value, null);
    else setError(stimpFt.problem);
  }

  return (
    <>
      <Choices
        label="Preset speed"
        choices={PRESET_CHOICES}
        value={presetOf(currentStimpFt)}
        onChange={(preset) => saveKnown(PRESET_STIMP_FT[preset], preset)}
      />
      {/* Save is beside the field, because the keyboard would cover it below. */}
      <View style={styles.posted}>
        <View style={styles.field}>
          <TextField
            label="Or the posted figure"
            placeholder={`${SLOWEST_STIMP_FT} to ${FASTEST_STIMP_FT} ft`}
            keyboardType="decimal-pad"
            value={typed}
            error={error}
            onChangeText={edit}
            onSubmitEditing={saveTyped}
          />
        </View>
        {typed !== '' && !error && <Button label="Save" kind="outlined" onPress={saveTyped} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  posted: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.small },
  field: { flex: 1 },
});
