import { useEffect, useRef } from 'react'
import { details } from '../../app/payments/labels'
import { useText } from '../strings'
import { usePreferences } from './preferences'

// In hertz: a rising pair for a request, and a falling three for a broken promise.
const TUNES = { lastAskedAt: [660, 880], lastMissedAt: [523, 440, 349] }
const NOTE_SECONDS = 0.18

let audio

const play = notes => {
	audio ??= new AudioContext()
	// A browser stays silent until its page has been touched, and would then play all that it owes.
	if (!navigator.userActivation.hasBeenActive) return
	audio.resume()
	notes.forEach((frequency, at) => {
		const start = audio.currentTime + at * NOTE_SECONDS
		const [tone, volume] = [new OscillatorNode(audio, { frequency }), new GainNode(audio)]
		volume.gain.setValueAtTime(0.2, start).exponentialRampToValueAtTime(0.001, start + 2 * NOTE_SECONDS)
		tone.connect(volume).connect(audio.destination)
		tone.start(start)
		tone.stop(start + 2 * NOTE_SECONDS)
	})
}

/** Keeps the counts in the tab's title, and sounds for a request that came or ran late since the last read. */
export const useAlerts = queue => {
	const t = useText()
	const { total, late } = queue?.callbacks ?? {}
	const counts = details(total, late && t('titleLate', { count: late }))
	const title = counts ? `(${counts}) ${t('title')}` : t('title')
	useEffect(() => void (document.title = title), [title])

	const heard = useRef()
	useEffect(() => {
		if (!queue) return
		const isFirstRead = !heard.current
		heard.current ??= { lastAskedAt: '', lastMissedAt: '' }
		const risen = Object.keys(TUNES).filter(name => queue.callbacks[name] > heard.current[name])
		for (const name of risen) heard.current[name] = queue.callbacks[name]
		if (risen.length && !isFirstRead && usePreferences.getState().sound) play(TUNES[risen.at(-1)])
	}, [queue])
}
