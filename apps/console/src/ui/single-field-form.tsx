import { useId, useState, type ComponentProps, type SyntheticEvent } from 'react';
import { Button } from './button';
import { ErrorMessage } from './error-message';

interface SingleFieldFormProps {
  label: string;
  submitLabel: string;
  initialValue?: string;
  inputProps: ComponentProps<'input'>;
  error?: Error | null;
  isPending?: boolean;
  onSubmit: (value: string) => void;
}

export function SingleFieldForm({ error = null, ...props }: SingleFieldFormProps) {
  const inputId = useId();
  const errorId = useId();
  const [value, setValue] = useState(props.initialValue ?? '');

  function submitForm(event: SyntheticEvent) {
    event.preventDefault();
    props.onSubmit(value);
  }

  return (
    <form className="field" noValidate onSubmit={submitForm}>
      <label htmlFor={inputId}>{props.label}</label>
      <div className="row">
        <input
          id={inputId}
          autoFocus
          value={value}
          onChange={(event) => setValue(event.target.value)}
          aria-invalid={error !== null}
          aria-describedby={error ? errorId : undefined}
          {...props.inputProps}
        />
        <Button className="primary" isBusy={props.isPending}>
          {props.submitLabel}
        </Button>
      </div>
      <ErrorMessage id={errorId} error={error} />
    </form>
  );
}
