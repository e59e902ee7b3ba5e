/** A phone's own system decodes QR codes. */
export const prepareQrDecoder = () => Promise.resolve();
