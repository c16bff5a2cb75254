import Share from 'react-native-share'

/** Opens the share sheet. Closing it is no error. */
export const shareText = async message => void (await Share.open({ message, failOnCancel: false }))
