import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

const getRole = ({ props }) => props.role ?? props.accessibilityRole;
const getState = ({ props }, name) => props[`aria-${name}`] ?? props.accessibilityState?.[name];

const hasCheckedState = (control) => getState(control, 'checked') !== undefined;
const hasValue = ({ props }) =>
  [
    props['aria-valuenow'],
    props['aria-valuetext'],
    ...Object.values(props.accessibilityValue ?? {}),
  ].some((value) => value !== undefined);

const STATE_CHECKS = {
  checkbox: hasCheckedState,
  radio: hasCheckedState,
  switch: hasCheckedState,
  tab: (control) => getState(control, 'selected') !== undefined,
  slider: hasValue,
  adjustable: hasValue,
};

/** A `Pressable` gives its host view an `onClick`. */
function isControl({ type, props }) {
  if (typeof type !== 'string') return false;
  const handler = props.onClick ?? props.onPress ?? props.onAccessibilityAction;
  return ['TextInput', 'RCTSwitch', 'AndroidSwitch'].includes(type) || handler !== undefined;
}

function getVisibleText(element) {
  if (typeof element === 'string') return element;
  return isHiddenFromAccessibility(element) ? '' : element.children.map(getVisibleText).join('');
}

const getLabel = (control) =>
  control.props['aria-label'] ?? control.props.accessibilityLabel ?? getVisibleText(control);

/** VoiceOver treats an accessible view as one element, and cannot reach a control inside it. */
function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (parent.type === 'View' && parent.props.accessible) || hasAccessibleAncestor(parent);
}

function listDefects(control) {
  const role = control.type === 'TextInput' ? 'textbox' : getRole(control);
  const label = getLabel(control).trim();
  const problems = [
    !role && 'has no role',
    !label && 'has no label',
    STATE_CHECKS[role]?.(control) === false && 'has no state',
    hasAccessibleAncestor(control) && 'is inside another accessible view',
  ];
  return problems.filter(Boolean).map((problem) => `${role ?? control.type} "${label}" ${problem}`);
}

/** Describes what a screen reader would miss about the controls on the screen. */
export function findControlDefects() {
  const controls = screen.UNSAFE_root.findAll(isControl).filter(
    (control) => !isHiddenFromAccessibility(control),
  );
  return controls.length === 0 ? ['No control is on the screen'] : controls.flatMap(listDefects);
}
