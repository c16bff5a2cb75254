export const hasBiometrics = async () => false
export const promptBiometrics = async () => false
