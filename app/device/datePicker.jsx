import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'
import { useState } from 'react'
import { Platform, StyleSheet } from 'react-native'

// The pickers deal in instants of the phone's zone, in which a day may lack its midnight but never its noon.
const noonOf = date => date && parseISO(`${date}T12:00`)
const dateOf = instant => formatISO(instant, { representation: 'date' })

/**
 * The platform's calendar, showing `date` and limited to `min` and `max`, all `YYYY-MM-DD`. `open()` brings it
 * up, and `calendar` is rendered beneath the field: Android has a dialog, and iOS unfolds it in place.
 */
export const useDatePicker = ({ date, min, max, language, accentColor, onPick }) => {
	const [isUnfolded, setUnfolded] = useState(false)
	const picker = {
		value: noonOf(date),
		minimumDate: noonOf(min),
		maximumDate: noonOf(max),
		onValueChange: (event, instant) => onPick(dateOf(instant)),
	}
	if (Platform.OS === 'android') return { open: () => DateTimePickerAndroid.open(picker), calendar: null }

	return {
		open: () => {
			// A tap on the day that is already marked reports nothing, so that day is taken at once.
			if (!isUnfolded) onPick(date)
			setUnfolded(!isUnfolded)
		},
		calendar: isUnfolded && (
			<DateTimePicker
				{...picker}
				display="inline"
				locale={language}
				accentColor={accentColor}
				style={styles.calendar}
			/>
		),
	}
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } })
