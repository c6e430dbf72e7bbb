import {Picker} from '@react-native-picker/picker';
import {makeStyles} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import type {Choice} from '../../entities/Choice';
import DisclosureRow from '../DisclosureRow';
import type {IconName} from '../Icon';

interface Props<Value> {
    title: string;
    subtitle?: string;
    icon: IconName;
    choices: readonly Choice<Value>[];
    value: Value;
    onChange(value: Value): void;
}

/** A row that shows its value. A tap unfolds the tall wheel on iOS, and opens the system's list on Android. */
export default function PickerRow<Value>({choices, value, onChange, ...words}: Props<Value>): ReactElement {
    const styles = useStyles();
    const [isOpen, setIsOpen] = useState(false);
    const isWheel = Platform.OS === 'ios';
    const row = {...words, isOpen, valueLabel: choices.find(choice => choice.value === value)?.label};
    return (
        <View>
            <DisclosureRow {...row} onToggle={isWheel ? () => setIsOpen(!isOpen) : undefined} />
            {(isOpen || !isWheel) && (
                <Picker
                    accessibilityLabel={words.title}
                    prompt={words.title}
                    selectedValue={String(value)}
                    onValueChange={(_, index) => choices[index] && onChange(choices[index].value)}
                    itemStyle={styles.wheelItem}
                    style={isWheel ? styles.wheel : [StyleSheet.absoluteFill, styles.unseen]}>
                    {choices.map(choice => (
                        <Picker.Item key={String(choice.value)} value={String(choice.value)} label={choice.label} />
                    ))}
                </Picker>
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    wheel: {backgroundColor: colors.sunken},
    wheelItem: {color: colors.text},
    // It lies over the row and takes its taps. TalkBack would skip it at an opacity of 0.
    unseen: {width: '100%', height: '100%', opacity: 0.001},
}));
