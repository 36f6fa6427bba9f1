import type { ReactElement } from 'react';

import { CheckMark } from './CheckMark';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckRowProps extends Omit<ListRowProps, 'onPress' | 'icon' | 'leading' | 'role'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  role?: 'checkbox' | 'radio';
}

export function CheckRow({
  isChecked,
  onChange,
  role = 'checkbox',
  ...rowProps
}: CheckRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      hasChevron={false}
      leading={<CheckMark isChecked={isChecked} />}
      onPress={() => {
        onChange(!isChecked);
      }}
    />
  );
}
