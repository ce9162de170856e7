import {render} from '@testing-library/react-native';

function getRootElement(element) {
  return element.parent ? getRootElement(element.parent) : element;
}

/**
 * Like `render`, but the `findBy` queries of `screen` resolve only to mounted elements.
 *
 * Testing Library yields to the event loop between a match and its result. A response from the server can
 * replace the element in that turn; an assertion on the old one then fails, and a press on it does nothing.
 */
export function renderWithMountedQueries(element) {
  const view = render(element);
  const isMounted = match => getRootElement(match) === view.UNSAFE_root;
  for (const name of Object.keys(view).filter(key => /^find(All)?By/.test(key))) {
    const findMatches = view[name];
    view[name] = async function findMountedMatches(...args) {
      const matches = await findMatches(...args);
      return [matches].flat().every(isMounted) ? matches : findMountedMatches(...args);
    };
  }
}
