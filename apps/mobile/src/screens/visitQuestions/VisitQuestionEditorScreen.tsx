import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useUndoableForm } from '../../components/undo/useUndoableForm';
import { UrgentHelpCard } from '../../components/urgentCare/UrgentHelpCard';
import { pickChangedFields } from '../../domain/undo/recordChanges';
import {
  addVisitQuestion,
  deleteVisitQuestion,
  updateVisitQuestion,
} from '../../domain/visitQuestions/visitQuestionEdits';
import {
  MAX_ANSWER_LENGTH,
  MAX_QUESTION_LENGTH,
  validateVisitQuestion,
  type VisitQuestionFields,
} from '../../domain/visitQuestions/visitQuestionFields';
import { getVisitQuestion } from '../../domain/visitQuestions/visitQuestionRepository';
import type { ScreenProps } from '../../routeTypes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';

export function VisitQuestionEditorScreen({
  navigation,
  route,
}: ScreenProps<'VisitQuestionEditor'>): ReactElement {
  const context = useSharedState();
  const { questionId, initialText = '', sourceReadingId } = route.params ?? {};
  const [initialFields] = useState((): VisitQuestionFields => {
    const question = questionId ? getVisitQuestion(context.database, questionId) : undefined;
    return {
      text: question?.text ?? initialText,
      answer: question?.answer ?? '',
      asked: question?.asked ?? false,
    };
  });
  const [fields, setFields] = useState(initialFields);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const changedFields = pickChangedFields(initialFields, fields);
  const { submitEdit } = useUndoableForm(Object.keys(changedFields).length > 0);
  const errors = validateVisitQuestion(fields);

  function saveQuestion(): void {
    setHasAttemptedSave(true);
    if (Object.values(errors).some(Boolean)) return;
    // If another window deleted the question meanwhile, it is added again so that no text is lost.
    submitEdit(() =>
      questionId && getVisitQuestion(context.database, questionId)
        ? updateVisitQuestion(context, questionId, changedFields)
        : addVisitQuestion(context, { ...fields, sourceReadingId }),
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={questionId ? 'Edit question' : 'New question'}
          backKind="close"
          onBack={() => navigation.goBack()}
        />
      }
      footer={<Button label="Save" onPress={saveQuestion} />}
    >
      <TextField
        label="Question"
        placeholder="What do you want to ask?"
        multiline
        autoFocus={!questionId}
        characterLimit={MAX_QUESTION_LENGTH}
        value={fields.text}
        error={hasAttemptedSave ? errors.text : null}
        onChangeText={(text) => setFields({ ...fields, text })}
      />
      <UrgentHelpCard text={fields.text} />
      {questionId && (
        <>
          <TextField
            label="Dentist’s answer"
            placeholder="Write it down while it’s fresh"
            multiline
            characterLimit={MAX_ANSWER_LENGTH}
            value={fields.answer}
            error={hasAttemptedSave ? errors.answer : null}
            onChangeText={(answer) =>
              setFields({ ...fields, answer, asked: fields.asked || fields.answer === '' })
            }
          />
          <Card>
            <SwitchRow
              title="Asked"
              isOn={fields.asked}
              onChange={(asked) => setFields({ ...fields, asked })}
            />
          </Card>
          <Button
            variant="danger"
            icon={Trash}
            label="Delete question"
            onPress={() => submitEdit(() => deleteVisitQuestion(context, questionId))}
          />
        </>
      )}
    </Screen>
  );
}
