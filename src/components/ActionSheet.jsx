import {useState} from 'react';

import {ConfirmSheet} from './BottomSheet';

/** A ConfirmSheet that runs the async `onConfirm`, shows its failure, and closes when it succeeds. */
export function ActionSheet({onConfirm, ...sheetProps}) {
  const [state, setState] = useState({isLoading: false, error: null});

  function runAction() {
    setState({isLoading: true, error: null});
    onConfirm().then(sheetProps.onClose, error => setState({isLoading: false, error}));
  }

  return <ConfirmSheet {...state} onConfirm={runAction} {...sheetProps} />;
}
