import { array, object, string } from 'yup';

export const MAX_QUESTION_COUNT = 20;

const limitLength = (maxLength) =>
  string()
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`);

export const identitySchema = object({ name: limitLength(40).required('Enter a name.') });

export const behaviourSchema = object({
  greeting: limitLength(300),
  instructions: limitLength(4000),
  transferRules: limitLength(2000),
});

export const questionnaireSchema = object({
  questions: array(
    object({
      text: limitLength(300).required('Enter the question, or remove it.'),
      acceptedAnswer: limitLength(100),
    }),
  ),
});
