// Each part is imported by its path, so that ZXing's other formats stay out of the bundle.
import BinaryBitmap from '@zxing/library/cjs/core/BinaryBitmap'
import GlobalHistogramBinarizer from '@zxing/library/cjs/core/common/GlobalHistogramBinarizer'
import NotFoundException from '@zxing/library/cjs/core/NotFoundException'
import Code128Reader from '@zxing/library/cjs/core/oned/Code128Reader'
import ITFReader from '@zxing/library/cjs/core/oned/ITFReader'
import RGBLuminanceSource from '@zxing/library/cjs/core/RGBLuminanceSource'

const READERS = [new Code128Reader(), new ITFReader()]

/** The text of a Code 128 or ITF barcode that lies across the middle of these RGBA pixels, or undefined. */
export const decodeBarcode = ({ buffer, width, height }) => {
	const pixels = new RGBLuminanceSource(new Int32Array(buffer), width, height)
	const bitmap = new BinaryBitmap(new GlobalHistogramBinarizer(pixels))
	for (const reader of READERS) {
		try {
			return reader.decode(bitmap).getText()
		} catch (error) {
			if (!(error instanceof NotFoundException)) throw error
		}
	}
}
