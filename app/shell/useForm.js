import { useFormik } from 'formik'
import mapValues from 'lodash/mapValues'
import pickBy from 'lodash/pickBy'
import { useEffect, useEffectEvent, useState } from 'react'
import { confirmFunds } from '../api/home'
import { newKey } from '../device/random'
import { errorMessage } from '../i18n/errors'
import { connectivity } from '../session/connectivity'

/** A parser for a field that may be left empty. */
export const optional = parse => (text, values) => (text.trim() ? parse(text, values) : { value: null })

/** A parser for a choice that must be made. */
export const chosen =
	(problem = 'required') =>
	value =>
		value ? { value } : { problem }

/** A parser for a field that cannot be wrong. */
export const asIs = value => ({ value })

/**
 * A formik form whose `fields` are the parsers in `rules/`, by API field name: each is called with
 * its text and all the values. `onSubmit(parsed, idempotencyKey, changed)` may throw, and `changed` is
 * the part of `parsed` that she has edited. A refusal lands on its field, which takes the focus, or else
 * in `error`. All that she typed stays. "Insufficient funds" is said only after asking the bank.
 *
 * Spread `text(name)` on a text field and `choice(name)` on a choice.
 */
export const useForm = ({ fields, initial, onSubmit, offline = false }) => {
	// One key for as long as the values stay the same, so that a retry creates nothing twice.
	const [attempt, setAttempt] = useState()
	// A field that was sent once stays changed, since a write whose answer was lost may have stored it.
	const [edited] = useState(() => new Set())
	const [fundsCheck, setFundsCheck] = useState()
	const read = values => mapValues(fields, (parse, name) => parse(values[name], values))

	const formik = useFormik({
		initialValues: { ...mapValues(fields, () => ''), ...initial },
		validateOnBlur: false,
		validate: values =>
			Object.fromEntries(
				Object.entries(read(values)).flatMap(([name, { problem, ...details }]) =>
					problem ? [[name, { code: problem, details }]] : [],
				),
			),
		onSubmit: async values => {
			const key = attempt?.values === values ? attempt.key : newKey()
			setAttempt({ values, key })
			for (const name in fields) if (values[name] !== formik.initialValues[name]) edited.add(name)
			const parsed = mapValues(read(values), 'value')
			try {
				await onSubmit(
					parsed,
					key,
					pickBy(parsed, (value, name) => edited.has(name)),
				)
			} catch (error) {
				setAttempt({ values, key, error })
			}
		},
	})

	const refusal = attempt?.values === formik.values ? attempt.error : undefined
	const errorOf = name => {
		const error = (formik.submitCount > 0 && formik.errors[name]) || (refusal?.field === name && refusal)
		return error ? errorMessage(error) : undefined
	}

	// On a small screen the error may be out of sight, and the button would seem to do nothing.
	const [inputs] = useState(() => new Map())
	const focusFirstFault = useEffectEvent(() =>
		[...inputs].find(([name, input]) => input && errorOf(name))?.[1].focus(),
	)
	useEffect(() => {
		if (formik.submitCount > 0 && !formik.isSubmitting) focusFirstFault()
	}, [formik.submitCount, formik.isSubmitting])

	const set = (name, value) => formik.setFieldValue(name, value)

	// From an effect, so that the parsers have been given the new balance.
	const submitAfterCheck = useEffectEvent(() => void formik.submitForm())
	useEffect(() => void (fundsCheck === 'done' && submitAfterCheck()), [fundsCheck])

	const busy = formik.isSubmitting || fundsCheck === 'asking'
	const submit = async () => {
		if (busy || !(offline || connectivity.getState().online)) return
		const { values } = formik
		if (!Object.values(read(values)).some(({ problem }) => problem === 'insufficient_funds'))
			return void formik.submitForm()
		setFundsCheck('asking')
		try {
			await confirmFunds()
			setFundsCheck('done')
		} catch (error) {
			setAttempt({ values, key: newKey(), error })
			setFundsCheck(undefined)
		}
	}

	return {
		values: formik.values,
		busy,
		dirty: formik.dirty,
		error: refusal && !(refusal.field in fields) ? refusal : undefined,
		set,
		submit,
		text: name => ({
			value: formik.values[name],
			error: errorOf(name),
			ref: input => void inputs.set(name, input),
			onChangeText: text => set(name, text),
			onSubmitEditing: submit,
		}),
		choice: name => ({
			value: formik.values[name],
			error: errorOf(name),
			onChange: value => set(name, value),
		}),
	}
}
