import {useState} from 'react';

import {Button} from './Button';

/** A `component`, by default a Button, that opens the sheet which `renderSheet(closeSheet)` returns. */
export function SheetButton({component: Component = Button, renderSheet, ...props}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Component onPress={() => setIsOpen(true)} {...props} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
