import type { ReactNode } from 'react';
import { LabelledSwitch } from '@/components/ui/LabelledSwitch';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settings';

export function GuessFirstSwitch(): ReactNode {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => state.settings.guessFirst);
  return (
    <LabelledSwitch
      label="Guess first"
      hint="Set your aim before each new read"
      isOn={isOn}
      onChange={(guessFirst) => dispatch(settingsChanged({ guessFirst }))}
    />
  );
}
