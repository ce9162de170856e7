import {deriveReceiptCode} from './receiptCode';
import saleCases from '../../fixtures/sale-cases.json';

test.each(saleCases.receiptCodes)('the sale $saleId has the code $receiptCode', ({saleId, receiptCode}) => {
  expect(deriveReceiptCode(saleId)).toBe(receiptCode);
});
