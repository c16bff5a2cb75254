import { formatPhone } from '../../rules/phone'

export const Customers = ({ examples }) => (
	<section>
		<h3>Fictional customers</h3>
		{examples.map(({ name, phone, pin, about }) => (
			<p key={phone}>
				<b>{formatPhone(phone)}</b> · PIN <b>{pin}</b>
				<small>
					{name}: {about}
				</small>
			</p>
		))}
	</section>
)
