import { router, Stack, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { LiveOrMap } from '@/components/overlay/LiveOrMap';
import { GuessFirstSwitch } from '@/components/practice/GuessFirstSwitch';
import { GuessView } from '@/components/practice/GuessView';
import { PracticeTries } from '@/components/practice/PracticeTries';
import { RevealGuard } from '@/components/practice/RevealGuard';
import { useReadGuess } from '@/components/practice/useReadGuess';
import { ReadPuttPad } from '@/components/round/ReadPuttPad';
import { Button } from '@/components/ui/Button';
import { Notice, Waiting } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { changeLength } from '@/lib/putt/changeLength';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { readSolved, selectRead, selectSolvedPutt } from '@/store/reads';
import { selectRoundAwaitingRead } from '@/store/rounds';
import { samplesRequested } from '@/store/samples';
import type { Read, Survey } from '@/types/read';
import { FreshReadActions, ReopenedReadActions } from './ReadActions';
import { useIsCramped } from './useIsCramped';

/** `/result/ID` follows a capture, and `/result/ID?from=history` reopens a saved read. */
export function ResultScreen(): ReactNode {
  const { id, from } = useLocalSearchParams<{ id: string; from?: 'history' }>();
  const read = useAppSelector((state) => selectRead(state, id));
  return (
    <>
      <Stack.Screen options={{ title: 'Your read' }} />
      {read ? <StoredRead read={read} isFresh={from !== 'history'} /> : <MissingRead />}
    </>
  );
}

function StoredRead({ read, isFresh }: { read: Read; isFresh: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const solved = useAppSelector((state) => selectSolvedPutt(state, read));
  const round = useAppSelector((state) => selectRoundAwaitingRead(state, read.id));
  const triesFitFooter = !useIsCramped();
  const { isGuessing, guessOffsetCm, reveal } = useReadGuess(read, isFresh);
  if (!solved) return <LoadingRead readId={read.id} />;

  function resimulate(survey: Survey, stimpFt: number): void {
    if (!dispatch(readSolved(read, survey, stimpFt)))
      showToast('error', 'No putt reaches the cup like that');
  }

  function chooseFooter(): ReactNode {
    if (round?.draft) return <ReadPuttPad roundId={round.id} draft={round.draft} />;
    const Actions = isFresh ? FreshReadActions : ReopenedReadActions;
    return (
      <>
        {triesFitFooter && <PracticeTries read={read} />}
        <Actions readId={read.id} />
      </>
    );
  }

  return (
    <RevealGuard isGuessing={isGuessing}>
      {isGuessing ? (
        <GuessView lengthM={read.lengthM} stimpFt={read.stimpFt} onReveal={reveal} />
      ) : (
        <LiveOrMap
          readId={read.id}
          // A guess is marked on the map, beside the read's own line.
          prefersLive={isFresh && guessOffsetCm === null}
          {...solved}
          onStimpChange={(stimpFt) => resimulate(solved.survey, stimpFt)}
          onLengthChange={(lengthM) =>
            resimulate(changeLength(solved.survey, lengthM), read.stimpFt)
          }
          footer={chooseFooter()}
          guessOffsetCm={guessOffsetCm}
        >
          {!triesFitFooter && <PracticeTries read={read} />}
          <GuessFirstSwitch />
        </LiveOrMap>
      )}
    </RevealGuard>
  );
}

/** Loads the read's samples. Once they solve, this is unmounted, so staying on means that they failed. */
function LoadingRead({ readId }: { readId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);
  const load = useCallback(() => {
    void dispatch(samplesRequested(readId)).then(() => setHasFailed(true));
  }, [dispatch, readId]);
  useEffect(load, [load]);

  return (
    <Screen frame="header" footer={hasFailed && <ReopenedReadActions readId={readId} />}>
      {hasFailed ? (
        <Notice
          icon="alert"
          title="Couldn’t open this read"
          message="Its slope map didn’t load from the phone’s storage."
        >
          <Button kind="outlined" label="Try again" onPress={load} />
        </Notice>
      ) : (
        <Waiting message="Opening the read" />
      )}
    </Screen>
  );
}

function MissingRead(): ReactNode {
  // A read that was just discarded is missing too, while its screen slides away.
  const isFocused = useIsFocused();
  return (
    <Screen frame="header">
      {isFocused && (
        <Notice icon="help" title="This read is gone" message="It was deleted from this phone.">
          <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
        </Notice>
      )}
    </Screen>
  );
}
