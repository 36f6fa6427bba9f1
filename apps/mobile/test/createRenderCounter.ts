/**
 * Counts the samples in which any element under `root`, apart from `excludedRoot` and its
 * descendants, has rendered again. React gives an element a new props object on each render.
 */
export function createRenderCounter(root, excludedRoot) {
  const listProps = (element) =>
    typeof element === 'string' || element === excludedRoot
      ? []
      : [
          ...(typeof element.type === 'string' ? [element.props] : []),
          ...element.children.flatMap(listProps),
        ];

  let previousProps = listProps(root);
  const counter = {
    renderCount: 0,
    sample() {
      const currentProps = listProps(root);
      if (currentProps.some((props, index) => props !== previousProps[index]))
        counter.renderCount += 1;
      previousProps = currentProps;
    },
  };
  return counter;
}
