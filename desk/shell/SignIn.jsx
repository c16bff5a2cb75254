import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { signIn, useSession } from '../api/session'
import logo from '../icon.svg'
import { useText } from '../strings'
import { Button, Field, Problem } from '../ui/parts'
import { LanguageButton } from './LanguageButton'

export const SignIn = () => {
	const t = useText()
	const endedBy = useSession(session => session.endedBy)
	const attempt = useMutation({ mutationFn: signIn, gcTime: 0 })
	useEffect(() => void (document.title = t('title')), [t])
	const submit = event => {
		event.preventDefault()
		attempt.mutate(Object.fromEntries(new FormData(event.target)))
	}

	return (
		<main className="sign-in">
			<img src={logo} alt="" />
			<h1>{t('title')}</h1>
			<p>{t('signIn.hint')}</p>
			<form onSubmit={submit}>
				<Field
					label={t('signIn.username')}
					name="username"
					autoComplete="username"
					autoCapitalize="none"
					autoFocus
					required
				/>
				<Field
					label={t('signIn.password')}
					name="password"
					type="password"
					autoComplete="current-password"
					required
				/>
				<Button look="primary" type="submit" off={attempt.isPending}>
					{t('signIn.submit')}
				</Button>
				<Problem error={attempt.isIdle ? endedBy : attempt.error} />
			</form>
			<LanguageButton />
		</main>
	)
}
