import { create } from 'zustand'

/** When she was last let in, by the phone's clock. Every unlock and sign-in starts a visit. */
export const useVisitStart = create(() => 0)

export const startVisit = () => useVisitStart.setState(Date.now(), true)

/** Whether the bank gave a query's data in this visit. A time in the future is from a clock since put back. */
export const isConfirmed = ({ dataUpdatedAt }, visitStart = useVisitStart.getState()) =>
	dataUpdatedAt > 0 && dataUpdatedAt >= visitStart && dataUpdatedAt <= Date.now()
