// 72 mm is the printable width of an 80 mm receipt roll.
const PAGE_STYLE = 'max-width: 72mm; margin: 0 auto; font: 12px/1.5 system-ui, sans-serif';

/** Open the print dialog with only `receipt` on the page. Text is set with `textContent`, never as HTML. */
export function printReceipt({title, headerLines, sections}) {
  document.getElementById('receipt-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {id: 'receipt-frame', title});
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  document.body.append(frame);
  const page = frame.contentDocument;

  function appendElement(parent, cssText, textContent = '') {
    const element = Object.assign(page.createElement('div'), {textContent});
    element.style.cssText = cssText;
    parent.append(element);
    return element;
  }

  page.title = title;
  page.body.style.cssText = PAGE_STYLE;
  appendElement(page.body, 'text-align: center; font-size: 16px; font-weight: bold', title);
  headerLines.forEach(line => appendElement(page.body, 'text-align: center', line));
  for (const rows of sections) {
    const section = appendElement(page.body, 'margin-top: 8px; padding-top: 8px; border-top: 1px dashed');
    for (const {label, value, emphasis} of rows) {
      const weight = emphasis === 'total' ? 'bold' : 'normal';
      const row = appendElement(section, `display: flex; gap: 8px; font-weight: ${weight}`);
      appendElement(row, 'flex: 1; overflow-wrap: anywhere', label);
      appendElement(row, '', value);
    }
  }
  frame.contentWindow.print();
}
