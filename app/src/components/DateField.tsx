import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {DateTime} from 'luxon';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {Button, Keyboard, Modal, Platform, PlatformColor, Pressable, StyleSheet, View} from 'react-native';
import type {DateFieldProps} from './DateField.types';

// The pickers deal in moments and show them in the phone's zone. Noon is the hour that no clock change skips.
const noonOf = (day: string): Date => DateTime.fromISO(day).set({hour: 12}).toJSDate();
const dayOf = (moment: Date): string => DateTime.fromJSDate(moment).toFormat('yyyy-MM-dd');

export function DateField({label, value, min, max, onChange, children}: DateFieldProps): ReactElement {
    const [draft, setDraft] = useState<Date | null>(null);
    const limits = {minimumDate: min ? noonOf(min) : undefined, maximumDate: max ? noonOf(max) : undefined};

    const open = (): void => {
        const start = noonOf(value ?? dayOf(new Date()));
        Keyboard.dismiss();
        if (Platform.OS === 'android') {
            DateTimePickerAndroid.open({value: start, ...limits, onValueChange: (_, day) => onChange(dayOf(day))});
        } else {
            setDraft(start);
        }
    };
    const choose = (day: Date): void => {
        setDraft(null);
        onChange(dayOf(day));
    };

    return (
        <>
            <Pressable accessibilityRole="button" accessibilityLabel={label} onPress={open} style={styles.field}>
                {children}
            </Pressable>
            {draft && (
                <Modal transparent animationType="fade">
                    <View style={{backgroundColor: PlatformColor('systemBackground')}}>
                        <DateTimePicker
                            value={draft}
                            display="inline"
                            {...limits}
                            onValueChange={(_, day) => setDraft(day)}
                        />
                        <Button title="Cancel" onPress={() => setDraft(null)} />
                        <Button title="Done" onPress={() => choose(draft)} />
                    </View>
                </Modal>
            )}
        </>
    );
}

const styles = StyleSheet.create({field: {minHeight: 48, justifyContent: 'center'}});
