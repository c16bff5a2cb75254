import { useState } from 'react'
import { useWrite } from '../api/queries'
import { SearchDialog } from '../customer/SearchDialog'
import { useText } from '../strings'
import { Icon } from '../ui/Icon'
import { Button, Notice, Problem } from '../ui/parts'

/** Ties an unknown number's request to a customer, or unties it. */
export const Tie = ({ request }) => {
	const t = useText()
	const [isSearching, setIsSearching] = useState(false)
	const tie = useWrite(`/requests/${request.id}/tie`)
	const close = () => setIsSearching(false)

	return (
		<>
			{request.customer ? (
				<Notice tone="accent" icon="link">
					<p>{t('tie.tied')}</p>
					<Button look="link" off={tie.isPending} onClick={() => tie.mutate({ customerId: null })}>
						{t('tie.undo')}
					</Button>
				</Notice>
			) : (
				<div className="welcome">
					<span className="disc">
						<Icon name="user-slash" />
					</span>
					<h2>{t('tie.unknown')}</h2>
					<p>{t('tie.hint')}</p>
					<Button icon="link" off={tie.isPending} onClick={() => setIsSearching(true)}>
						{t('tie.start')}
					</Button>
				</div>
			)}
			{tie.variables?.customerId !== request.customerId && <Problem error={tie.error} />}
			{isSearching && (
				<SearchDialog
					title={t('tie.start')}
					onClose={close}
					onCustomer={({ id }) => (close(), tie.mutate({ customerId: id }))}
				/>
			)}
		</>
	)
}
