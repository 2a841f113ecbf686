import { expect, test } from 'vitest';
import { SAMPLE_FIELDS } from '../test/sampleFields.ts';
import { refusalOf, tripUnderTest } from '../test/tripUnderTest.ts';
import { EVENT_FIELDS, eventSummaryText, filledFields, isCommonField } from './eventFields.ts';
import { SYSTEM_EVENT_KEYS, eventKind, isServerWritten, statusesAccepting } from './eventKinds.ts';

const NAMES = Object.keys(EVENT_FIELDS);

test('every field has a sample', () => {
  expect(filledFields(SAMPLE_FIELDS).map(({ name }) => name)).toEqual(NAMES);
});

test.each(NAMES.filter((name) => !isCommonField(name)))('%s shows in the summary', (name) => {
  expect(eventSummaryText({ [name]: SAMPLE_FIELDS[name], dock_label: 'D1' })).not.toBe('');
  expect(eventSummaryText({ [name]: EVENT_FIELDS[name].empty })).toBe('');
});

test.each(SYSTEM_EVENT_KEYS.filter((key) => !isServerWritten(key)))(
  '%s is refused without a field only if it requires it',
  (key) => {
    for (const name of NAMES) {
      const trip = tripUnderTest().reach(statusesAccepting(key)[0]);
      const refusal = refusalOf(() => trip.add(key, { ...SAMPLE_FIELDS, [name]: undefined }));
      const required = eventKind(key).fields?.[name] === 'required';
      expect(refusal, name).toMatch(required ? /^invalid_input/ : /^accepted/);
    }
  },
);
