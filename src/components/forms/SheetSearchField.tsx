import { type ReactElement, useState } from 'react';

import { SearchField } from './SearchField';

interface SheetSearchFieldProps {
  label: string;
  onChange(value: string): void;
}

/**
 * Holds its own text. A prop crosses a Sheet's portal one render late, and a native input that is
 * controlled by it would revert each keystroke.
 */
export function SheetSearchField({ label, onChange }: SheetSearchFieldProps): ReactElement {
  const [value, setValue] = useState('');

  function changeValue(newValue: string): void {
    setValue(newValue);
    onChange(newValue);
  }

  return <SearchField label={label} value={value} onChange={changeValue} />;
}
