import { useState } from 'react'
import { formatPhone } from '../../rules/phone'
import { issueActivationCode } from './sandboxApi'

const Customer = ({ name, phone, pin, about }) => {
	const [activationCode, setActivationCode] = useState()
	return (
		<div>
			<div className="controls spread">
				<p>
					<b>{formatPhone(phone)}</b> · PIN <b>{pin}</b>
				</p>
				<button
					title="What a branch hands over for a forgotten PIN"
					onClick={() => issueActivationCode(phone).then(setActivationCode)}
				>
					{activationCode ?? 'Activation code'}
				</button>
			</div>
			<small>
				{name}: {about}
			</small>
		</div>
	)
}

export const Customers = ({ examples }) => (
	<section>
		<h3>Fictional customers</h3>
		{examples.map(example => (
			<Customer key={example.phone} {...example} />
		))}
	</section>
)
