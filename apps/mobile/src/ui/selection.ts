export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** The props of every control that selects one option. Values are compared with `===`. */
export interface SelectionProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
