import { useId, useLayoutEffect, useRef } from 'react'

/** The browser's own modal dialog, open while it is rendered. Closing gives the focus back. */
export const Dialog = ({ title, look = '', onClose, children }) => {
	const [dialog, id] = [useRef(), useId()]
	useLayoutEffect(() => {
		const element = dialog.current
		element.showModal()
		return () => element.close()
	}, [dialog])
	return (
		<dialog ref={dialog} className={look} aria-labelledby={id} onClose={onClose}>
			<h2 id={id}>{title}</h2>
			{children}
		</dialog>
	)
}
