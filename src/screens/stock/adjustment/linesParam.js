/** Return the `lines` route param that prefills an adjustment. It is text, so that it survives a reload. */
export function encodeLinesParam(lines) {
  return lines.map(({productId, qty}) => `${productId}_${qty}`).join('.');
}

export function decodeLinesParam(param = '') {
  const qtysByProductId = new Map(param.split('.').map(line => line.split('_')));
  return [...qtysByProductId].map(([productId, qty = '']) => ({productId, qty}));
}
