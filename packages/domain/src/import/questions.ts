import { z } from 'zod';

/** What a file can leave open. An answer applies only where the file itself states nothing. */
export const importAnswersSchema = z
  .object({
    weightUnit: z.enum(['kg', 'lb']),
    distanceUnit: z.enum(['km', 'mi', 'm']),
    lengthUnit: z.enum(['cm', 'in']),
    durationUnit: z.enum(['min', 's', 'h']),
    clockFormat: z.enum(['m:ss', 'h:mm']),
    dateOrder: z.enum(['dayFirst', 'monthFirst']),
    decimalSeparator: z.enum(['point', 'comma']),
  })
  .partial();

export type ImportAnswers = z.infer<typeof importAnswersSchema>;
export type QuestionId = keyof ImportAnswers;
export type Answer<Id extends QuestionId> = NonNullable<ImportAnswers[Id]>;

interface QuestionOption<Value> {
  value: Value;
  label: string;
}

interface QuestionDefinition<Value> {
  title: string;
  options: [QuestionOption<Value>, ...QuestionOption<Value>[]];
}

export interface ImportQuestion extends QuestionDefinition<string> {
  id: QuestionId;
  /** The header and the value of the first cell that raised the question. */
  example: string;
  answer: string | null;
}

const QUESTIONS: { [Id in QuestionId]: QuestionDefinition<Answer<Id>> } = {
  weightUnit: {
    title: 'Which unit are the weights in?',
    options: [
      { value: 'kg', label: 'Kilograms' },
      { value: 'lb', label: 'Pounds' },
    ],
  },
  distanceUnit: {
    title: 'Which unit are the distances in?',
    options: [
      { value: 'km', label: 'Kilometres' },
      { value: 'mi', label: 'Miles' },
      { value: 'm', label: 'Metres' },
    ],
  },
  lengthUnit: {
    title: 'Which unit is the waist in?',
    options: [
      { value: 'cm', label: 'Centimetres' },
      { value: 'in', label: 'Inches' },
    ],
  },
  durationUnit: {
    title: 'Which unit are the durations in?',
    options: [
      { value: 'min', label: 'Minutes' },
      { value: 's', label: 'Seconds' },
      { value: 'h', label: 'Hours' },
    ],
  },
  clockFormat: {
    title: 'What does a duration like 1:30 mean?',
    options: [
      { value: 'm:ss', label: '1 min 30 s' },
      { value: 'h:mm', label: '1 h 30 min' },
    ],
  },
  dateOrder: {
    title: 'Which comes first in the dates?',
    options: [
      { value: 'dayFirst', label: 'Day' },
      { value: 'monthFirst', label: 'Month' },
    ],
  },
  decimalSeparator: {
    title: 'How are decimals written?',
    options: [
      { value: 'point', label: 'With a point' },
      { value: 'comma', label: 'With a comma' },
    ],
  },
};

export function answerQuestion(
  answers: ImportAnswers,
  id: QuestionId,
  value: string,
): ImportAnswers {
  return importAnswersSchema.parse({ ...answers, [id]: value });
}

export interface Questionnaire {
  /** Records that the file needs the answer. Until there is one, it returns the first option. */
  getAnswer: <Id extends QuestionId>(id: Id, example: string) => Answer<Id>;
  listQuestions: () => ImportQuestion[];
}

export function createQuestionnaire(answers: ImportAnswers): Questionnaire {
  const questions = new Map<QuestionId, ImportQuestion>();

  function getAnswer<Id extends QuestionId>(id: Id, example: string): Answer<Id> {
    const { title, options }: QuestionDefinition<Answer<Id>> = QUESTIONS[id];
    if (!questions.has(id)) {
      questions.set(id, { id, title, options, example, answer: answers[id] ?? null });
    }
    return answers[id] ?? options[0].value;
  }

  return { getAnswer, listQuestions: () => [...questions.values()] };
}
