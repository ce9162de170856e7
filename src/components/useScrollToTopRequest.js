import {createContext, useContext, useEffect} from 'react';

/** Holds `subscribe(listener)`, which returns the function that unsubscribes. */
export const ScrollToTopContext = createContext(null);

/** Call `scrollToTop` when the user presses the tab that is already selected. */
export function useScrollToTopRequest(scrollToTop) {
  const subscribe = useContext(ScrollToTopContext);
  useEffect(() => subscribe?.(scrollToTop), [subscribe, scrollToTop]);
}
