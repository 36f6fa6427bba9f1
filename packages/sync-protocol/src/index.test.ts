import fc from 'fast-check';
import { syncValueSchemas } from './index';

const validValues = {
  prefs: { onDeviceAnswers: false, colorScheme: 'dark', isCueSoundOn: true, dayStartHour: 3 },
  continue: { tab: 'Do', lastPhotoId: null, updatedAt: '2026-05-01T08:00:00.000Z' },
};

describe.each(['prefs', 'continue'])('%s', (key) => {
  const schema = syncValueSchemas[key];
  const value = validValues[key];
  const fieldNames = Object.keys(value);

  test('accepts its fields', () => {
    expect(schema.parse(value)).toEqual(value);
  });

  test.each(fieldNames)('requires %s', (fieldName) => {
    expect(schema.safeParse({ ...value, [fieldName]: undefined }).success).toBe(false);
  });

  test('rejects any other field', () => {
    const otherFieldName = fc.stringMatching(/^[a-zA-Z]+$/).filter((name) => !(name in value));
    fc.assert(
      fc.property(otherFieldName, fc.jsonValue(), (fieldName, fieldValue) => {
        expect(schema.safeParse({ ...value, [fieldName]: fieldValue }).success).toBe(false);
      }),
    );
  });

  test('rejects free text in every field', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...fieldNames),
        fc.string({ minLength: 1 }),
        (fieldName, text) => {
          const changedValue = { ...value, [fieldName]: `${value[fieldName]} ${text}` };
          expect(schema.safeParse(changedValue).success).toBe(false);
        },
      ),
    );
  });
});
