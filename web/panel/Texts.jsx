import { formatPhone } from '../../rules/phone'

const SHOWN = 3

const withCodeInBold = text =>
	text.split(/\b(\d{6})\b/).map((part, at) => (at % 2 ? <b key={at}>{part}</b> : part))

export const Texts = ({ texts }) => (
	<section aria-live="polite">
		<h3>Texts that their phones receive</h3>
		{texts.length === 0 && <small>None yet. The sign-in code will appear here.</small>}
		{texts.slice(0, SHOWN).map(({ id, to, text }) => (
			<p key={id}>
				<small>To {formatPhone(to)}</small>
				{withCodeInBold(text)}
			</p>
		))}
	</section>
)
