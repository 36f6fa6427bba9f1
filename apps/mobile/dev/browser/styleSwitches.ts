// react-native-web draws an old Material switch. These rules give it the shape of a phone's, so
// that screenshots show the proportions that users get.
const SWITCH = 'div:has(> input[role="switch"])';
const SWITCH_RULES = `
  ${SWITCH} { width: 51px !important; height: 31px !important }
  ${SWITCH} > div:first-of-type { height: 100% !important; border-radius: 16px !important }
  ${SWITCH} > div:last-of-type {
    width: 27px !important; height: 27px !important; margin: 0 !important;
    top: 2px; left: 2px !important; background-color: white !important;
  }
  ${SWITCH}:has(> :checked) > div:last-of-type { left: 22px !important }
`;

export function styleSwitches(): void {
  const style = document.createElement('style');
  style.textContent = SWITCH_RULES;
  document.head.append(style);
}
