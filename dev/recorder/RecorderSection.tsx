import { useState, type ReactNode } from 'react';
import { useServices } from '@/components/app/services';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PanelSection } from '../panel/PanelSection';
import { SCRIPTS, type RecordedKind } from './scripts';
import type { Shelf } from './shelf';

const KINDS: RecordedKind[] = ['walk', 'level', 'roll'];

interface Props {
  shelf: Shelf;
  /** Why the last recording ended early, if it did. */
  lastError: unknown;
  /** Called once the sensors, and the camera if it is needed, may be used. */
  onRecord: (kind: RecordedKind) => void;
}

export function RecorderSection({ shelf, lastError, onRecord }: Props): ReactNode {
  const { camera, motion } = useServices();
  const [recordings, setRecordings] = useState(shelf.list);
  const [error, setError] = useState(lastError);
  const [nameToDelete, setNameToDelete] = useState<string | null>(null);

  async function record(kind: RecordedKind): Promise<void> {
    const motionAccess = await motion.requestAccess();
    if (motionAccess !== 'granted') throw new Error(`The motion sensors are ${motionAccess}.`);
    const cameraAccess = SCRIPTS[kind].filming ? await camera.requestAccess() : 'granted';
    if (cameraAccess !== 'granted') throw new Error(`The camera is ${cameraAccess}.`);
    onRecord(kind);
  }

  function remove(name: string): void {
    shelf.remove(name);
    setRecordings(shelf.list());
    setNameToDelete(null);
  }

  return (
    <>
      <PanelSection title="Record">
        <Row>
          {KINDS.map((kind) => (
            <Chip
              key={kind}
              label={SCRIPTS[kind].title}
              onPress={() => record(kind).catch(setError)}
            />
          ))}
        </Row>
        <Text variant="hint" tone="secondary">
          Send a recording’s files to one folder, and give that folder to npm run replay.
        </Text>
        {error !== undefined && (
          <Text role="alert" tone="loss">
            {String(error)}
          </Text>
        )}
      </PanelSection>
      {[...recordings]
        .sort((a, b) => b.name.localeCompare(a.name))
        .map(({ name, files }) => (
          <PanelSection key={name} title={name}>
            <Row>
              {files.map((file) => (
                <Chip
                  key={file.name}
                  label={file.name}
                  detail={`Share ${(file.sizeBytes / 1e6).toFixed(1)} MB`}
                  onPress={() => shelf.share(name, file.name).catch(setError)}
                />
              ))}
              <IconButton
                icon="trash-outline"
                tone="loss"
                label={`Delete ${name}`}
                onPress={() => setNameToDelete(name)}
              />
            </Row>
          </PanelSection>
        ))}
      {nameToDelete !== null && (
        <ConfirmSheet
          title="Delete this recording?"
          message={nameToDelete}
          confirmLabel="Delete"
          onConfirm={() => remove(nameToDelete)}
          onCancel={() => setNameToDelete(null)}
        />
      )}
    </>
  );
}
