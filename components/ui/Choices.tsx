import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { Row } from './Row';
import { RADIUS, SPACE } from './theme';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One of a few, side by side. */
export function Choices<Value>({ label, choices, value, onChange }: Props<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          label={choice.label}
          detail={choice.detail}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
          // A floor just under an equal share keeps the widths even, and lets a long label wrap the row.
          style={[styles.choice, { minWidth: `${Math.max(18, 88 / choices.length)}%` }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, paddingHorizontal: SPACE.tight, borderRadius: RADIUS.row },
});
