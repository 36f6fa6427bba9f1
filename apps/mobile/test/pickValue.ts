import { fireEvent, screen } from '@testing-library/react-native';

/** Sets the open picker of the field named `label` to `value`: YYYY-MM-DD or HH:MM. */
export function pickValue(label: string, value: string) {
  fireEvent(screen.getByLabelText(`${label} picker`), 'change', { target: { value } });
}
