/** How each stage of a callback looks. Its words are `help.stage.<stage>`. */
export const STAGE_LOOKS = {
	waiting: { icon: 'headset', tone: 'accent' },
	tried: { icon: 'phone-slash', tone: 'warning' },
	late: { icon: 'triangle-exclamation', tone: 'danger' },
	contacted: { icon: 'circle-check', tone: 'success' },
	cancelled: { icon: 'ban', tone: 'muted' },
	closed: { icon: 'box-archive', tone: 'muted' },
}
