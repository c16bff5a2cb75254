/** The icon and tone of a direct debit in each status. */
export const DEBIT_LOOKS = {
	active: { icon: 'repeat', tone: 'success' },
	suspended: { icon: 'pause', tone: 'warning' },
	cancelled: { icon: 'ban', tone: 'muted' },
}
