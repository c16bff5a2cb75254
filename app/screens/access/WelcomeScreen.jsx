import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { parseIdentifier } from '../../../rules/phone'
import { requestCode } from '../../api/auth'
import { ROUTES } from '../../routes'
import { FormFooter, Page, useForm, useOpenHelp } from '../../shell'
import { Button, IconDisc, Stack, Text, TextField } from '../../ui'

export const WelcomeScreen = ({ navigation }) => {
	const { t } = useTranslation()
	const openHelp = useOpenHelp()
	const form = useForm({
		fields: { identifier: parseIdentifier },
		onSubmit: async ({ identifier }) =>
			navigation.navigate(ROUTES.SIGN_IN_CODE, { identifier, ...(await requestCode(identifier)) }),
	})

	const footer = (
		<>
			<FormFooter form={form} label={t('common.continue')} />
			<Button kind="plain" icon="headset" label={t('common.getHelp')} onPress={openHelp} />
		</>
	)

	return (
		<Page footer={footer}>
			<Stack center style={styles.brand}>
				<IconDisc name="seedling" size={80} />
				<Text role="heading" variant="title" align="center">
					{t('common.appName')}
				</Text>
				<Text tone="muted" align="center">
					{t('signIn.promise')}
				</Text>
			</Stack>
			<TextField
				label={t('signIn.identifier')}
				placeholder="55 1234 5678"
				inputMode="tel"
				autoComplete="tel"
				{...form.text('identifier')}
			/>
		</Page>
	)
}

const styles = StyleSheet.create({ brand: { flexGrow: 1, justifyContent: 'center' } })
