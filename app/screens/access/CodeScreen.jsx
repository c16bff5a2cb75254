import pick from 'lodash/pick'
import { useTranslation } from 'react-i18next'
import { CUSTOMER_NUMBER, formatPhone } from '../../../rules/phone'
import { ROUTES } from '../../routes'
import { askForCode, refuseWrongCode } from '../../session/signIn'
import { CodePage } from './CodePage'

/** A later screen sends her back here with `problem`, and with the `activationCode` that she had typed. */
export const CodeScreen = ({ navigation, route }) => {
	const { t } = useTranslation()
	const { identifier, challengeId, problem, activationCode } = route.params

	const next = async code => {
		const proof = { identifier, challengeId, code }
		navigation.setParams({ problem: undefined })
		await refuseWrongCode(proof)
		navigation.setParams({ activationCode: undefined })
		navigation.navigate(activationCode ? ROUTES.ACTIVATE : ROUTES.SIGN_IN_PIN, { ...proof, activationCode })
	}
	const askAgain = async () =>
		navigation.setParams({ ...(await askForCode({ identifier })), problem: undefined })

	// A phone that lacks a digit reads as a customer number, so the hint says which it took.
	const hint = CUSTOMER_NUMBER.test(identifier)
		? t('signIn.codeHintByNumber', { number: identifier })
		: t('signIn.codeHint', { phone: formatPhone(identifier) })
	return <CodePage hint={hint} problem={problem} onCode={next} onResend={askAgain} />
}

/** For a `catch`: takes her back to the code screen if the code is what was wrong, and rethrows otherwise. */
export const backIfWrongCode = (navigation, kept) => error => {
	if (error.field !== 'code') throw error
	navigation.popTo(ROUTES.SIGN_IN_CODE, { ...kept, problem: pick(error, 'code', 'details') }, { merge: true })
}
