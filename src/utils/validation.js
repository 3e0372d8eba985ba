import * as yup from 'yup';
import { isPossiblePhone } from './phone';

const DAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@company.com.';

/** Accepts an empty value; add `.required(message)` where the field is mandatory. */
export const emailSchema = yup
  .string()
  .trim()
  .email(INVALID_EMAIL_MESSAGE)
  .matches(/@.+\..+/, { message: INVALID_EMAIL_MESSAGE, excludeEmptyString: true });

/** Accepts an empty value. National numbers are read in `country`. */
export function createPhoneSchema(country) {
  return yup
    .string()
    .trim()
    .test(
      'is-possible-phone',
      'Enter a full phone number, with the area code.',
      (text) => !text || isPossiblePhone(text, country),
    );
}

const dailyHoursSchema = yup
  .mixed()
  .test(
    'ends-after-start',
    'The end time must be after the start time.',
    (hours) => !hours || hours[0] < hours[1],
  );

/** Validates `{ mon: ['09:00', '17:00'], ... }`; a missing day is closed. */
export const weeklyHoursSchema = yup.object(
  Object.fromEntries(DAY_KEYS.map((dayKey) => [dayKey, dailyHoursSchema])),
);

/** The fields of an organisation that its creation and its settings share. */
export const organisationFields = {
  name: yup
    .string()
    .trim()
    .required('Enter your organisation’s name.')
    .max(120, 'Use 120 characters or fewer.'),
  timezone: yup.string().required('Choose a time zone.'),
  businessHours: weeklyHoursSchema.test('has-open-day', 'Choose at least one day.', (hours) =>
    Object.values(hours).some(Boolean),
  ),
};
