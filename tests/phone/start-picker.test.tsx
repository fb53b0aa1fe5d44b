import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import StartPicker from '@/components/parties/StartPicker';

test("a party's start is chosen with the platform's own pickers", async () => {
  const onChange = jest.fn();
  const [day, start] = [new Date('2031-05-06T10:00:00Z'), new Date('2031-05-06T20:30:00Z')];
  render(<StartPicker value="2031-05-01T10:00:00.000Z" onChange={onChange} />);
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, start);
  } else {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ mode, onValueChange }) => {
      onValueChange({} as never, mode === 'date' ? day : start);
    });
    fireEvent.press(await screen.findByLabelText(/^Start time/));
    expect(open).toHaveBeenLastCalledWith(expect.objectContaining({ mode: 'time', value: day }));
  }
  expect(onChange.mock.calls).toEqual([[start.toISOString()]]);
});
