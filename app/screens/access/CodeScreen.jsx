import { useTranslation } from 'react-i18next'
import { requestCode } from '../../api/auth'
import { ROUTES } from '../../routes'
import { CodePage } from './CodePage'

/** A later screen sends her back here with `problem`, and with the `activationCode` that she had typed. */
export const CodeScreen = ({ navigation, route }) => {
	const { t } = useTranslation()
	const { identifier, challengeId, problem, activationCode } = route.params

	const next = code => {
		navigation.setParams({ problem: undefined, activationCode: undefined })
		navigation.navigate(activationCode ? ROUTES.ACTIVATE : ROUTES.SIGN_IN_PIN, {
			challengeId,
			code,
			activationCode,
		})
	}

	return (
		<CodePage
			hint={t('signIn.codeHint', { identifier })}
			problem={problem}
			onCode={next}
			onResend={async () => navigation.setParams({ ...(await requestCode(identifier)), problem: undefined })}
		/>
	)
}

/** For a `catch`: takes her back to the code screen if the code is what was wrong, and rethrows otherwise. */
export const backIfWrongCode = (navigation, kept) => error => {
	if (error.field !== 'code') throw error
	navigation.popTo(ROUTES.SIGN_IN_CODE, { ...kept, problem: error.code }, { merge: true })
}
