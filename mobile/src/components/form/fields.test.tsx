import { invalidInput, tidyPlate } from '@outgate/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { press } from '../../../test/taps';
import { Button } from '../Button';
import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { DateTimeField } from './DateTimeField';
import { FormProblem } from './FormProblem';
import { submitTo } from './submitTo';
import { TextField } from './TextField';

const save = jest.fn(async () => {});

const OneFieldForm = ({ as: Input, value, ...props }) => {
  const form = useForm({ defaultValues: { value } });
  return (
    <>
      <Input control={form.control} name="value" label="Field" {...props} />
      <FormProblem message={form.formState.errors.root?.message} />
      <Button label="Save" onPress={submitTo(form, save)} />
    </>
  );
};

const field = () => screen.getByLabelText('Field');

const savedValue = async () => {
  await press('Save');
  return save.mock.lastCall[0].value;
};

/** Answers the picker that the phone shows, and returns how it was set up. */
const answerPicker = (answerTo) => {
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  act(() => void picker.onValueChange({}, answerTo(picker.value)));
  return picker;
};

const pick = async (...instants) => {
  await press('Field');
  return (Platform.OS === 'ios' ? instants.slice(-1) : instants).map((instant) =>
    answerPicker(() => new Date(instant)),
  );
};

beforeEach(() => jest.clearAllMocks());

describe('TextField', () => {
  it('tidies on leaving the field, and not while typing', async () => {
    render(<OneFieldForm as={TextField} value="" tidy={tidyPlate} />);

    fireEvent.changeText(field(), 'abc -123');
    expect(field()).toHaveDisplayValue('abc -123');
    fireEvent(field(), 'blur');
    expect(await savedValue()).toBe('ABC-123');
  });

  it('narrows its suggestions whatever the accents, and takes the one tapped', async () => {
    render(<OneFieldForm as={TextField} value="" suggestions={['León', 'Saltillo']} />);

    fireEvent.changeText(field(), 'leon');
    expect(screen.queryByText('Saltillo')).toBeNull();
    await press('León');
    expect(screen.queryByRole('button', { name: 'León' })).toBeNull();
    expect(await savedValue()).toBe('León');
  });
});

describe('ChoiceField', () => {
  it('shows no option as chosen until one is', async () => {
    render(<OneFieldForm as={ChoiceField} value={null} options={[{ value: 'd1', label: 'D1' }]} />);
    if (Platform.OS === 'ios') await press('Field');
    const picker = () => screen.UNSAFE_getByType(Picker);
    const offered = () => picker().props.children.map((item) => item.props.label);

    expect(offered()).toEqual(['Choose…', 'D1']);
    fireEvent(picker(), 'valueChange', 'd1', 1);
    expect(offered()).toEqual(['D1']);
    expect(await savedValue()).toBe('d1');
  });
});

describe('DateTimeField', () => {
  it('is picked and shown in the given zone, to the minute and without limits', async () => {
    render(<OneFieldForm as={DateTimeField} value={null} timezone="America/Mexico_City" />);
    expect(screen.getByText('Now')).toBeVisible();

    const pickers = await pick('2027-01-10T20:00:00Z', '2027-01-11T05:50:42.123Z');

    expect(pickers.map(({ mode }) => mode)).toEqual(
      Platform.OS === 'ios' ? ['datetime'] : ['date', 'time'],
    );
    for (const { timeZoneName, minimumDate, maximumDate } of pickers) {
      expect([timeZoneName, minimumDate, maximumDate]).toEqual(['GMT-0600', undefined, undefined]);
    }
    expect(screen.getByText('10 Jan 2027, 23:50')).toBeVisible();
    expect(await savedValue()).toBe('2027-01-11T05:50:00.000Z');

    await press('Reset to now');
    expect(await savedValue()).toBeNull();
  });

  it('keeps the time that was shown when the day picked is past a clock change', async () => {
    const noon = '2027-03-13T19:00:00.000Z';
    render(<OneFieldForm as={DateTimeField} value={noon} timezone="America/Ciudad_Juarez" />);

    await press('Field');
    const nextDay = () => new Date('2027-03-14T19:00:00Z');
    answerPicker(nextDay);
    if (Platform.OS === 'android') answerPicker((unchanged) => unchanged);

    expect(screen.getByText('14 Mar 2027, 12:00')).toBeVisible();
    expect(await savedValue()).toBe('2027-03-14T18:00:00.000Z');
  });

  it('stays at Now when the picker is only opened', async () => {
    render(<OneFieldForm as={DateTimeField} value={null} timezone="UTC" />);

    await press('Field');
    expect(await savedValue()).toBeNull();
  });
});

describe('DateField', () => {
  it('holds a plain date that no zone can move', async () => {
    render(<OneFieldForm as={DateField} value="2027-01-07" />);
    expect(screen.getByText('7 Jan 2027')).toBeVisible();

    const [picker] = await pick('2027-01-09T12:00:00Z');

    expect(picker).toMatchObject({ mode: 'date', timeZoneName: 'UTC' });
    expect(await savedValue()).toBe('2027-01-09');
  });
});

describe('saving', () => {
  beforeEach(() => render(<OneFieldForm as={TextField} value="D1" />));

  it('puts a refusal beside the field that it names', async () => {
    save.mockRejectedValueOnce(invalidInput({ value: 'D1 already exists' }));
    await press('Save');

    expect(screen.getByText('D1 already exists')).toBeVisible();
    expect(screen.getByHintText('D1 already exists')).toHaveDisplayValue('D1');
  });

  it('shows any other failure for the whole form, until a save succeeds', async () => {
    save.mockRejectedValueOnce(invalidInput({ center_id: 'Center is required' }));
    await press('Save');
    expect(screen.getByRole('alert', { name: 'Center is required' })).toBeVisible();

    await press('Save');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('saves once when asked again before the first save has ended', async () => {
    save.mockReturnValueOnce(new Promise(() => {}));
    await press('Save');
    await press('Save');

    expect(save).toHaveBeenCalledTimes(1);
  });
});
