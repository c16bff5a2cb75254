import './ui/base.css'
import './ui/parts.css'
import { QueryClientProvider } from '@tanstack/react-query'
import { createRoot } from 'react-dom/client'
import { addStrings } from '../app/i18n'
import { PALETTES } from '../app/theme/palettes'
import { deskQueries, useSession } from './api/session'
import { Desk } from './shell/Desk'
import { followLanguage } from './shell/preferences'
import { SignIn } from './shell/SignIn'
import { DESK_STRINGS } from './strings'

for (const [name, light] of Object.entries(PALETTES.light))
	document.documentElement.style.setProperty(`--${name}`, `light-dark(${light}, ${PALETTES.dark[name]})`)

addStrings({ desk: DESK_STRINGS })
followLanguage()

const Page = () => (useSession(session => session.token) ? <Desk /> : <SignIn />)

createRoot(document.getElementById('desk')).render(
	<QueryClientProvider client={deskQueries}>
		<Page />
	</QueryClientProvider>,
)
