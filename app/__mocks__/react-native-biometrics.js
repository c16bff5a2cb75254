// Jest applies this file by itself.
export { default } from '../testing/mocks/biometrics'
