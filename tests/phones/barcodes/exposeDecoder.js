import { decodeBarcode } from '../../../app/device/decodeBarcode'

globalThis.decodeBarcode = decodeBarcode
