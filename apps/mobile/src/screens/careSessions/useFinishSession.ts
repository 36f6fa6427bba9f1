import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Timer from 'lucide-react-native/icons/timer';

import { useDialogs } from '../../appWindow/dialogs';
import { useToast } from '../../appWindow/toasts';
import { useAction } from '../../appWindow/useAction';
import { useSharedState } from '../../appWindow/sharedState';
import {
  hasCheckedStep,
  MIN_DURATION_SEC,
  type CareStep,
} from '../../domain/careSessions/careRules';

const STEPS_BY_ANSWER = {
  brushed: ['brushed'],
  both: ['brushed', 'interdental'],
  none: [],
} satisfies Record<string, CareStep[]>;

export function useFinishSession(): () => void {
  const navigation = useNavigation();
  const { careTimer, settings } = useSharedState();
  const { chooseAction } = useDialogs();
  const { showToast } = useToast();

  /** Resolves to false when the user dismisses the question. */
  async function askForSteps(): Promise<boolean> {
    const answer = await chooseAction({
      title: 'What did you do?',
      message: 'No step is ticked yet.',
      actions: [
        { value: 'brushed', label: 'Brushed', icon: Check },
        { value: 'both', label: 'Brushed and cleaned between teeth', icon: CheckCheck },
        { value: 'none', label: 'Just save the time', icon: Timer },
      ],
    });
    if (answer === null) return false;
    for (const step of STEPS_BY_ANSWER[answer]) {
      if (!careTimer.getSnapshot().steps[step]) careTimer.toggleStep(step);
    }
    return true;
  }

  const { run } = useAction(async () => {
    careTimer.pauseSession();
    const { phase, elapsedSec, steps } = careTimer.getSnapshot();
    if (phase === 'idle') return;

    const rinsed = settings.getSnapshot().isRinseIncluded && steps.rinsed;
    const isQuestionNeeded =
      elapsedSec >= MIN_DURATION_SEC && !hasCheckedStep({ ...steps, rinsed });
    if (isQuestionNeeded && !(await askForSteps())) return;

    const session = careTimer.finishSession();
    if (session !== null) navigation.navigate('CareSessionSaved', { sessionId: session.id });
    else if (elapsedSec < MIN_DURATION_SEC) {
      showToast({ message: `Sessions under ${MIN_DURATION_SEC} seconds aren’t saved.` });
    }
  }, 'Your session is paused, but not saved yet');

  return run;
}
