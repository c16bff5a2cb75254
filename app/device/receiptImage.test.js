import { gallery } from '@react-native-camera-roll/camera-roll'
import { cachedFiles } from 'react-native-blob-util'
import { person } from 'react-native-permissions'
import { shareSheet } from 'react-native-share'
import { runOn } from '../testing/phones'
import { captureReceipt, saveImage, shareImage } from './receiptImage'

const capture = () => captureReceipt({ current: {} })
const save = async askOnce => saveImage(await capture(), 'receipt-1', askOnce)
const SAVED = { name: 'receipt-1.png', content: 'picture' }

describe.each([
	['iOS', 'ios.permission.PHOTO_LIBRARY_ADD_ONLY', 'blocked'],
	['Android 9', 'android.permission.WRITE_EXTERNAL_STORAGE', 'denied'],
])('on %s', (phone, permission, refusal) => {
	const askOnce = jest.fn()
	beforeEach(() => runOn(phone))

	test("acceptance check 8: granting the system's prompt puts the image in the gallery", async () => {
		expect(await save(askOnce)).toBe('saved')
		expect(gallery).toEqual([SAVED])
		expect(person.prompts).toEqual([permission])
		expect(askOnce).not.toHaveBeenCalled()
	})

	test("acceptance check 8: denying the system's prompt saves nothing", async () => {
		person.answer = refusal
		expect(await save(askOnce)).toBe('denied')
		expect(gallery).toEqual([])
		expect(cachedFiles()).toEqual({})
	})
})

test('Android 9 also gets the right to read the saved picture back', async () => {
	runOn('Android 9')
	await save()
	expect(person.decided.get('android.permission.READ_EXTERNAL_STORAGE')).toBe('granted')
})

describe('on Android 13', () => {
	beforeEach(() => runOn('Android 13'))

	test("acceptance check 8: a yes to the app's dialog saves the image, and is remembered", async () => {
		const askOnce = jest.fn(async () => true)
		expect([await save(askOnce), await save(askOnce)]).toEqual(['saved', 'saved'])
		expect(gallery).toEqual([SAVED, SAVED])
		expect(askOnce).toHaveBeenCalledTimes(1)
		expect(person.prompts).toEqual([])
	})

	test("acceptance check 8: a no to the app's dialog saves nothing, and she is asked next time", async () => {
		expect(await save(async () => false)).toBe('denied')
		expect(gallery).toEqual([])
		expect(await save(async () => true)).toBe('saved')
	})
})

test('sharing hands over a PNG file, and only the last one stays in the cache', async () => {
	await shareImage(await capture(), 'receipt-1')
	await shareImage(await capture(), 'Depósito 2/3.png')
	expect(shareSheet.shared.at(-1)).toEqual({
		url: 'file:///cache/receipts/Deposito-2-3.png',
		type: 'image/png',
	})
	expect(cachedFiles()).toEqual({ '/cache/receipts/Deposito-2-3.png': 'picture' })
})

test('closing the share sheet is no error', async () => {
	shareSheet.isCancelled = true
	await expect(shareImage(await capture(), 'receipt-1')).resolves.toBeUndefined()
})
