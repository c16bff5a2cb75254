export const hasBiometrics = async () => false
export const bindBiometrics = async () => {}
export const promptBiometrics = async () => 'cancelled'
