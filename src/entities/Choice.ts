/** One of the values that a control offers. */
export interface Choice<Value> {
    value: Value;
    label: string;
}

export function choicesOf<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
    return (Object.keys(labels) as Value[]).map(value => ({value, label: labels[value]}));
}
