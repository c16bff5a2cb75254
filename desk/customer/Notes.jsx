import { useRef } from 'react'
import { v4 as randomId } from 'uuid'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { details } from '../../app/payments/labels'
import { NOTE_LENGTH, parseNote } from '../../rules/desk'
import { useWrite } from '../api/queries'
import { useSession } from '../api/session'
import { useShortcuts } from '../shell/shortcuts'
import { useText } from '../strings'
import { formatWhen } from '../ui/format'
import { Button, Field, Problem, Row, Rows, Section } from '../ui/parts'

// Unsaved notes by their path, so that a reload or a look at another request loses no words.
const useDrafts = create(
	persist(() => ({}), { name: 'desk-drafts', storage: createJSONStorage(() => sessionStorage) }),
)
useSession.subscribe(() => useDrafts.setState({}, true))

/** Advisors' notes, under a field that posts a new one to `path`. */
export const Notes = ({ path, notes }) => {
	const t = useText()
	const field = useRef()
	const draft = useDrafts(drafts => drafts[path])
	const save = useWrite(path)
	useShortcuts({ note: () => field.current.focus() })

	// Saving the same words again after a lost answer repeats the idempotency key, and adds one note.
	const type = ({ target }) =>
		useDrafts.setState({ [path]: { text: target.value, idempotencyKey: randomId() } })
	const isOff = save.isPending || Boolean(parseNote(draft?.text ?? '').problem)
	const submit = async event => {
		event.preventDefault()
		if (isOff) return
		await save.mutateAsync(draft).then(
			() => useDrafts.setState({ [path]: undefined }),
			() => {},
		)
	}
	const onKeyDown = event => {
		if (event.key === 'Enter') submit(event)
		if (event.key === 'Escape') field.current.closest('section').focus()
	}

	return (
		<Section title={t('notes.title')}>
			<form className="note-form" onSubmit={submit}>
				<Field
					as="textarea"
					ref={field}
					label={t('notes.label')}
					rows={2}
					maxLength={NOTE_LENGTH}
					value={draft?.text ?? ''}
					readOnly={save.isPending}
					onChange={type}
					onKeyDown={onKeyDown}
				/>
				<Button type="submit" off={isOff}>
					{t('notes.save')}
				</Button>
			</form>
			{save.variables === draft && <Problem error={save.error} />}
			{notes.length > 0 && (
				<Rows items={notes}>
					{({ kind, text, advisorName, createdAt }) => (
						<Row icon={kind === 'freeze' ? 'snowflake' : 'pen'} title={advisorName}>
							<span>{text}</span>
							<small>{details(formatWhen(createdAt), kind === 'freeze' && t('freeze.frozen'))}</small>
						</Row>
					)}
				</Rows>
			)}
		</Section>
	)
}
