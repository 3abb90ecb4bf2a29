import type { ReactElement } from 'react';

export interface SelectFieldProps<Value extends string> {
  label: string;
  value: Value;
  options: Value[];
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  return (
    <label>
      {props.label}
      <select value={props.value} onChange={(event) => props.onChange(event.target.value as Value)}>
        {props.options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export interface NumberFieldProps {
  label: string;
  type: 'number' | 'range';
  value: number;
  min: number;
  max?: number;
  onChange: (value: number) => void;
}

export function NumberField({ label, onChange, ...inputProps }: NumberFieldProps): ReactElement {
  return (
    <label>
      {label}
      <input
        {...inputProps}
        step={inputProps.type === 'number' ? 'any' : 1}
        onChange={(event) => onChange(Number(event.target.value))}
      />
    </label>
  );
}

export interface CheckboxFieldProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxField({ label, isChecked, onChange }: CheckboxFieldProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
