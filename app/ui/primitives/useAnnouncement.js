import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Has VoiceOver say `words` when they appear. Elsewhere `aria-live` does so, but iOS ignores it. */
export const useAnnouncement = words =>
	useEffect(() => {
		if (words && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(words)
	}, [words])
