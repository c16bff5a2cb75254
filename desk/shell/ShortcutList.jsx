import { useText } from '../strings'
import { SHORTCUTS } from './shortcuts'

export const ShortcutList = ({ only = Object.keys(SHORTCUTS) }) => {
	const t = useText()
	return (
		<dl className="shortcuts">
			{only.map(name => (
				<div key={name}>
					<dt>{t(`shortcuts.${name}`)}</dt>
					<dd>
						<kbd>{SHORTCUTS[name]}</kbd>
					</dd>
				</div>
			))}
		</dl>
	)
}
