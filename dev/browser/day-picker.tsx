import type { ReactNode } from 'react';

import type { DayPickerProps } from '@/services/device/types';

/** The browser's own date input, unseen, over the app's field. */
export function DayPicker({ label, value, onChange, children }: DayPickerProps): ReactNode {
  return (
    <div style={{ position: 'relative' }}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          boxSizing: 'border-box',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </div>
  );
}
