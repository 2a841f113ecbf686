import { countOf } from '@outgate/domain';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FormProblem } from '../../components/form/FormProblem';
import { Screen } from '../../components/Screen';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { DateOrderQuestion } from '../../features/tripImport/DateOrderQuestion';
import { ImportResult } from '../../features/tripImport/ImportResult';
import { ListPreview } from '../../features/tripImport/ListPreview';
import { ListSource } from '../../features/tripImport/ListSource';
import { rowsOfKind } from '../../features/tripImport/outcomes';
import { commitLabel } from '../../features/tripImport/planText';
import { useTripImport } from '../../features/tripImport/useTripImport';
import { useDraftState } from '../../hooks/useDraft';
import type { ScreenProps } from '../../routes';
import { pickFile, textAsUpload } from '../../services/filePicker';

const pastedList = async (text: string) => ({ name: 'Pasted rows', file: textAsUpload(text) });

/** From pasted rows or a file, through a preview, to the day's trips. */
export const TripImportScreen = ({ navigation }: ScreenProps<'TripImport'>) => {
  const { step, answersTo, busy, problem, open, answer, commit, restart } = useTripImport();
  const [pasted, setPasted] = useDraftState('pasted', '');
  const guard = useLeaveGuard(pasted.trim() !== '' && step.at !== 'result');

  const title = 'Import trips';
  const footerWith = (button: ReactNode) => (
    <>
      <FormProblem message={problem} />
      {button}
      {guard.dialog}
    </>
  );

  if (step.at === 'source') {
    const button = (
      <Button
        label="Preview"
        busy={busy}
        disabled={!busy && !pasted.trim()}
        onPress={() => open(pastedList(pasted))}
      />
    );
    return (
      <Screen title={title} footer={footerWith(button)}>
        <ListSource
          pasted={pasted}
          onPaste={setPasted}
          busy={busy}
          onChooseFile={() => open(pickFile())}
        />
      </Screen>
    );
  }

  const { list } = step;
  if (step.at === 'question') {
    const button = (
      <Button label="Choose another list" variant="bare" busy={busy} onPress={restart} />
    );
    return (
      <Screen title={title} subtitle={list.name} onBack={restart} footer={footerWith(button)}>
        <DateOrderQuestion
          doubt={step.doubt}
          usual={list.answers.date_order}
          busy={busy}
          onAnswer={(date_order) => answer(list, { date_order })}
        />
      </Screen>
    );
  }

  if (step.at === 'preview') {
    const { rows } = step.reading;
    const questions = rowsOfKind('unsure', rows, list.answers).length;
    const label = commitLabel(rows);
    const button = (
      <Button
        label={
          questions > 0 ? `Answer ${countOf(questions, 'question')} first` : (label ?? 'Import')
        }
        busy={busy}
        disabled={questions > 0 || !label}
        onPress={() => commit(list)}
      />
    );
    return (
      <Screen
        title={title}
        subtitle={list.name}
        onBack={restart}
        wide
        scroll={false}
        footer={footerWith(button)}
      >
        <ListPreview
          reading={step.reading}
          answers={answersTo(list)}
          busy={busy}
          onAnswer={(given) => answer(list, given)}
        />
      </Screen>
    );
  }

  const startAfresh = () => {
    setPasted('');
    restart();
  };
  const done = <Button label="Done" onPress={() => navigation.popTo('TripList')} />;
  return (
    <Screen title={title} subtitle={list.name} scroll={false} footer={done}>
      <ImportResult reading={step.reading} onImportAnother={startAfresh} />
    </Screen>
  );
};
