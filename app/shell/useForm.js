import isEqual from 'lodash/isEqual'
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

const NO_ATTEMPT = {}

// One key for as long as the values stay the same, so that a retry creates nothing twice.
const keys = new WeakMap()
const keyOf = values => keys.get(values) ?? keys.set(values, newKey()).get(values)

/**
 * A form whose `fields` are the parsers in `rules/`, by API field name: each is called with
 * its text and all the values. `onSubmit(parsed, idempotencyKey, changed)` may throw, and `changed` is
 * the part of `parsed` that she has edited. A refusal lands on its field, which takes the focus, or else
 * in `error`. All that she typed stays. "Insufficient funds" is said only after asking the bank.
 *
 * Spread `text(name)` on a text field and `choice(name)` on a choice.
 */
export const useForm = ({ fields, initial, onSubmit, offline = false }) => {
	const [untouched] = useState(() => ({ ...mapValues(fields, () => ''), ...initial }))
	const [values, setValues] = useState(untouched)
	// Her last try, unless it went through: `{isFaulty}`, `{isSending}` or `{values, error}`.
	const [attempt, setAttempt] = useState(NO_ATTEMPT)
	// A field that was sent once stays changed, since a write whose answer was lost may have stored it.
	const [edited] = useState(() => new Set())
	const [fundsCheck, setFundsCheck] = useState()
	const read = () => mapValues(fields, (parse, name) => parse(values[name], values))

	const refusal = attempt.values === values ? attempt.error : undefined
	const verdicts = attempt.isFaulty ? read() : {}
	const errorOf = name => {
		const { problem, ...details } = verdicts[name] ?? {}
		const error = problem ? { code: problem, details } : refusal?.field === name && refusal
		return error ? errorMessage(error) : undefined
	}

	// On a small screen the error may be out of sight, and the button would seem to do nothing.
	const [inputs] = useState(() => new Map())
	const focusFirstFault = useEffectEvent(() =>
		[...inputs].find(([name, input]) => input && errorOf(name))?.[1].focus(),
	)
	useEffect(() => void focusFirstFault(), [attempt])

	const send = async () => {
		const answers = read()
		if (Object.values(answers).some(({ problem }) => problem)) return setAttempt({ isFaulty: true })

		for (const name in fields) if (values[name] !== untouched[name]) edited.add(name)
		const parsed = mapValues(answers, 'value')
		const changed = pickBy(parsed, (value, name) => edited.has(name))
		try {
			const sending = onSubmit(parsed, keyOf(values), changed)
			// A step that only leads to the next is never busy, so it is not drawn again on the way out.
			if (sending?.then) {
				setAttempt({ isSending: true })
				await sending
			}
			setAttempt(NO_ATTEMPT)
		} catch (error) {
			setAttempt({ values, error })
		}
	}

	// From an effect, so that the parsers have been given the new balance.
	const sendAfterCheck = useEffectEvent(() => void send())
	useEffect(() => void (fundsCheck === 'done' && sendAfterCheck()), [fundsCheck])

	const busy = Boolean(attempt.isSending) || fundsCheck === 'asking'
	const submit = async () => {
		if (busy || !(offline || connectivity.getState().online)) return
		if (!Object.values(read()).some(({ problem }) => problem === 'insufficient_funds')) return send()
		setFundsCheck('asking')
		try {
			await confirmFunds()
			setFundsCheck('done')
		} catch (error) {
			setAttempt({ values, error })
			setFundsCheck(undefined)
		}
	}

	const set = (name, value) =>
		setValues(before => (before[name] === value ? before : { ...before, [name]: value }))

	return {
		values,
		busy,
		dirty: !isEqual(values, untouched),
		error: refusal && !(refusal.field in fields) ? refusal : undefined,
		set,
		submit,
		text: name => ({
			value: values[name],
			error: errorOf(name),
			ref: input => void inputs.set(name, input),
			onChangeText: text => set(name, text),
			onSubmitEditing: submit,
		}),
		choice: name => ({
			value: values[name],
			error: errorOf(name),
			onChange: value => set(name, value),
		}),
	}
}
