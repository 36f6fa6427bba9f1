import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useQuery } from '../../appWindow/useQuery';
import { useUndoableEdits } from '../../appWindow/useUndoableEdits';
import { addVisitQuestion } from '../../domain/visitQuestions/visitQuestionEdits';
import { validateVisitQuestion } from '../../domain/visitQuestions/visitQuestionFields';
import { hasOpenQuestion } from '../../domain/visitQuestions/visitQuestionRepository';
import { Button } from '../../ui/Button';

interface AddVisitQuestionButtonProps {
  text: string;
  sourceReadingId?: string;
}

export function AddVisitQuestionButton({
  text,
  sourceReadingId,
}: AddVisitQuestionButtonProps): ReactElement {
  const context = useSharedState();
  const { navigate } = useNavigation();
  const { applyEdit } = useUndoableEdits();
  const isAdded = useQuery(hasOpenQuestion, text);

  function addQuestion(): void {
    // A text over the limit opens in the editor, so that the user shortens it and nothing is cut.
    if (validateVisitQuestion({ text, answer: '' }).text) {
      navigate('VisitQuestionEditor', { initialText: text, sourceReadingId });
    } else {
      applyEdit(() => addVisitQuestion(context, { text, sourceReadingId }));
    }
  }

  return isAdded ? (
    <Button
      variant="text"
      isCompact
      icon={Check}
      label="Added to visit questions"
      onPress={() => navigate('VisitQuestions')}
    />
  ) : (
    <Button
      variant="text"
      isCompact
      icon={Plus}
      label="Add to visit questions"
      onPress={addQuestion}
    />
  );
}
