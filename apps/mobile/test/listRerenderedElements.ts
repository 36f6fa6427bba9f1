import { screen } from '@testing-library/react-native';

/** Runs `action`, and returns the types of the native elements that it rendered or re-rendered. */
export async function listRerenderedElements(action: () => Promise<unknown>) {
  const listElements = () =>
    screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
  // Rendering an element always gives it a new props object.
  const previousProps = new Set(listElements().map((element) => element.props));
  await action();
  return listElements()
    .filter((element) => !previousProps.has(element.props))
    .map((element) => element.type);
}
