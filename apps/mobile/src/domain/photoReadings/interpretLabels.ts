import type { VisionLabel } from '../../database/schema/photoReadings';
import type { LanguageModel } from '../../services/languageModel';
import type { ConditionCode } from '../inference/conditionTerms';
import { streamCheckedText } from '../inference/streamCheckedText';
import { createChoiceSchema, parseChoices } from './choiceSchema';
import { createDescriptionCheck } from './createDescriptionCheck';
import type { Observation } from './observePhoto';
import { CONDITION_NAMES, getReadingCandidates } from './readingCandidates';
import { describeSoftTissueFindings, LABEL_DEFINITIONS } from './visionLabels';

interface Selection {
  conditionName: string | null;
  conditionCode: ConditionCode | null;
  careTask: string | null;
  questions: string[];
}

export interface Interpretation extends Selection {
  description: string;
}

const MAX_QUESTION_COUNT = 2;
const NO_CHOICE = 'none';

const DESCRIPTION_INSTRUCTIONS = [
  'You write for a private journal of mouth photos, in plain English, without lists or Markdown.',
  'You have not seen the photo. Mention only the listed observations, in the words of the list, and state no location, size or cause.',
  'Use "may" for every observation. Do not diagnose, reassure, name a medicine, or say that anything is healthy or absent.',
].join(' ');

/** Omits the possible sites of a sore, patch or lump, since the text model would pick one. */
function describeLabel(label: VisionLabel): string {
  const finding = describeSoftTissueFindings([label]);
  return finding ? `a ${finding} in the mouth` : LABEL_DEFINITIONS[label].appearance;
}

/** Keeps only choices that `labels` allow. An invalid choice gives no condition, and the first candidate otherwise. */
export function resolveSelection(
  choices: Record<string, unknown>,
  labels: readonly VisionLabel[],
): Selection {
  const candidates = getReadingCandidates(labels);
  const conditionCode =
    candidates.conditionCodes.find((code) => CONDITION_NAMES[code] === choices.condition) ?? null;
  const chosenQuestions = [choices.firstQuestion, choices.secondQuestion].flatMap((choice) =>
    candidates.questions.filter((question) => question === choice),
  );
  const softTissueFindings = describeSoftTissueFindings(labels);
  const requiredQuestions = softTissueFindings
    ? [`Could you examine the ${softTissueFindings} in my photo?`]
    : [];
  const questions = [...new Set([...requiredQuestions, ...chosenQuestions])].slice(
    0,
    MAX_QUESTION_COUNT,
  );
  return {
    conditionCode,
    conditionName: conditionCode && CONDITION_NAMES[conditionCode],
    careTask:
      candidates.careTasks.find((task) => task === choices.careTask) ?? candidates.careTasks[0],
    questions: questions.length > 0 ? questions : [candidates.questions[0]],
  };
}

/** The result for an observation without labels. No text model runs, since it could only invent an all-clear. */
export function interpretEmptyObservation({ photoSubject }: Observation): Interpretation {
  const selection =
    photoSubject === 'mouth'
      ? resolveSelection({}, [])
      : { conditionName: null, conditionCode: null, careTask: null, questions: [] };
  return { description: '', ...selection };
}

/** The second step of a reading: the text model describes `labels`, then selects among their candidates. */
export async function interpretLabels(
  textModel: LanguageModel,
  labels: readonly VisionLabel[],
  {
    signal,
    onDescriptionChange,
  }: { signal: AbortSignal; onDescriptionChange: (description: string) => void },
): Promise<Interpretation> {
  const candidates = getReadingCandidates(labels);
  const observations = `An image model may have noticed: ${labels.map(describeLabel).join('; ')}.`;

  const description = await streamCheckedText(
    textModel,
    {
      instructions: DESCRIPTION_INSTRUCTIONS,
      prompt: `${observations}\nDescribe this to the person in two or three short sentences.`,
      maxTokenCount: 160,
      signal,
    },
    {
      isAccepted: createDescriptionCheck(labels),
      onTextChange: onDescriptionChange,
    },
  );

  const choices = {
    condition: [...candidates.conditionCodes.map((code) => CONDITION_NAMES[code]), NO_CHOICE],
    careTask: candidates.careTasks,
    firstQuestion: candidates.questions,
    secondQuestion: [...candidates.questions, NO_CHOICE],
  };
  const modelOutput = await textModel.generateJson({
    instructions: 'You choose the options that best fit the observations, and answer in JSON.',
    // llama.cpp enforces the schema without showing it to the model, so the prompt lists the options.
    prompt: `${observations}\nChoose one option for each key:\n${JSON.stringify(choices)}`,
    schema: createChoiceSchema('Selection', choices),
    maxTokenCount: 600,
    signal,
  });
  return { description, ...resolveSelection(parseChoices(modelOutput), labels) };
}
