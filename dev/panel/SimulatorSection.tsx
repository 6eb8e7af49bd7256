import { useState, useSyncExternalStore, type CSSProperties, type ReactNode } from 'react';
import { LabelledSwitch } from '@/components/ui/LabelledSwitch';
import { Text } from '@/components/ui/Text';
import { PALETTES, RADIUS, SPACE } from '@/components/ui/theme';
import type { AppStore } from '@/store/createStore';
import type { LiveSimulator } from '../simulator/live/LiveSimulator';
import { DEFAULT_SETUP, type Setup } from '../simulator/setup';
import { PanelSection } from './PanelSection';
import { SIMULATOR_MENUS, type Menu } from './simulatorMenus';
import { TrueAnswer } from './TrueAnswer';

const HURRIED_PACE = 5;

interface MenuProps {
  label: string;
  menu: Menu;
  onChange: (changes: Partial<Setup>) => void;
}

function SetupMenu({ label, menu, onChange }: MenuProps): ReactNode {
  const [chosen, setChosen] = useState(Object.keys(menu)[0]);

  function choose(choice: string): void {
    const undone = Object.entries(DEFAULT_SETUP).filter(([key]) => key in menu[chosen]);
    onChange({ ...Object.fromEntries(undone), ...menu[choice] });
    setChosen(choice);
  }

  return (
    <div style={MENU_ROW}>
      <Text variant="hint" tone="secondary">
        {label}
      </Text>
      <select
        aria-label={label}
        value={chosen}
        onChange={(event) => choose(event.target.value)}
        style={MENU}
      >
        {Object.keys(menu).map((choice) => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    </div>
  );
}

export function SimulatorSection({
  simulator,
  store,
}: {
  simulator: LiveSimulator;
  store: AppStore;
}): ReactNode {
  const { setup, words, pace } = useSyncExternalStore(
    simulator.onStatusChange,
    simulator.getStatus,
  );
  const appStimpFt = useSyncExternalStore(
    store.subscribe,
    () => store.getState().settings.currentStimpFt,
  );
  return (
    <PanelSection title="Golfer">
      <Text testID="golfer" variant="smallFigure">
        {words}
      </Text>
      <Text variant="hint" tone="secondary">
        The golfer does what the app asks. You do the tapping, once they are in place.
      </Text>
      <TrueAnswer setup={setup} appStimpFt={appStimpFt} />
      {Object.entries(SIMULATOR_MENUS).map(([label, menu]) => (
        <SetupMenu
          key={label}
          label={label}
          menu={menu}
          onChange={(changes) => simulator.change(changes)}
        />
      ))}
      <LabelledSwitch
        label="Hurry"
        hint={`Up to ${HURRIED_PACE} times faster than life`}
        isOn={pace > 1}
        onChange={(isOn) => simulator.setPace(isOn ? HURRIED_PACE : 1)}
      />
    </PanelSection>
  );
}

const MENU_ROW: CSSProperties = {
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'space-between',
};

const MENU: CSSProperties = {
  width: '66%',
  padding: SPACE.tight,
  border: `1px solid ${PALETTES.dark.outline}`,
  borderRadius: RADIUS.row,
  background: PALETTES.dark.card,
  color: PALETTES.dark.text,
};
