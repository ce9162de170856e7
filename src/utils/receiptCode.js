const CROCKFORD_BASE32 = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Return the last 40 bits of `saleId` as "7F3A-91KD". The server derives the same code. */
export function deriveReceiptCode(saleId) {
  const base32Digits = parseInt(saleId.slice(-10), 16).toString(32).padStart(8, '0');
  const code = [...base32Digits].map(digit => CROCKFORD_BASE32[parseInt(digit, 32)]).join('');
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
