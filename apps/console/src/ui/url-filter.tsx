import { useId } from 'react';
import { useSearchParams } from 'react-router';

/** The query parameter `name`, or undefined if it is missing or not one of `values`. */
export function useUrlFilter<Value extends string>(name: string, values: readonly Value[]) {
  const [searchParams] = useSearchParams();
  return values.find((value) => value === searchParams.get(name));
}

interface UrlFilterProps<Value extends string> {
  name: string;
  label: string;
  /** The label of the option that removes the parameter. */
  defaultLabel: string;
  values: readonly Value[];
  labels: Record<NoInfer<Value>, string>;
}

/** A select whose state is the query parameter `name`. */
export function UrlFilter<Value extends string>(props: UrlFilterProps<Value>) {
  const { name, values } = props;
  const id = useId();
  const [searchParams, setSearchParams] = useSearchParams();
  const selectedValue = useUrlFilter(name, values);

  function selectValue(value: string) {
    const nextParams = new URLSearchParams(searchParams);
    if (value) nextParams.set(name, value);
    else nextParams.delete(name);
    setSearchParams(nextParams);
  }

  return (
    <div className="field">
      <label htmlFor={id}>{props.label}</label>
      <select
        id={id}
        value={selectedValue ?? ''}
        onChange={(event) => selectValue(event.target.value)}
      >
        <option value="">{props.defaultLabel}</option>
        {values.map((value) => (
          <option key={value} value={value}>
            {props.labels[value]}
          </option>
        ))}
      </select>
    </div>
  );
}
