import type { ReactElement } from 'react';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function CheckboxRow({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

export function SelectRow<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: Value[] }): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
