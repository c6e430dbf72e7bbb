import {Picker} from '@react-native-picker/picker';
import {ThemeProvider} from '@rneui/themed';
import {fireEvent, render, screen} from '@testing-library/react-native';
import PickerRow from '../../src/components/forms/PickerRow';
import {themes} from '../../src/styles/theme';

test("on iOS the picker's wheel stays folded until its row is tapped, and follows the theme", () => {
    const onChange = jest.fn();
    const choices = [
        {value: null, label: 'Any'},
        {value: 4, label: '4+ stars'},
    ];
    render(
        <ThemeProvider theme={themes.dark}>
            <PickerRow icon="star" title="Minimum rating" choices={choices} value={null} onChange={onChange} />
        </ThemeProvider>,
    );
    expect(screen.UNSAFE_queryByType(Picker)).toBeNull();

    fireEvent.press(screen.getByRole('button', {expanded: false}));
    const wheel = screen.UNSAFE_getByType('RNCPicker');
    expect(wheel).toHaveStyle({color: themes.dark.darkColors.text});
    fireEvent(wheel, 'change', {nativeEvent: {newValue: '4', newIndex: 1}});
    expect(onChange).toHaveBeenCalledWith(4);
});
