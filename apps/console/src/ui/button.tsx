import type { ComponentProps, MouseEvent } from 'react';

export interface ButtonProps extends Omit<ComponentProps<'button'>, 'disabled' | 'onClick'> {
  isBusy?: boolean;
  onClick?: () => void;
}

/** The second click of a double click on a decision would land on the next case's controls. */
export function isRepeatedClick(event: MouseEvent): boolean {
  return event.detail > 1;
}

/** A busy button is `aria-disabled`, because a `disabled` one loses the focus. */
export function Button({ isBusy = false, onClick, ...buttonProps }: ButtonProps) {
  function handleClick(event: MouseEvent) {
    if (isBusy || isRepeatedClick(event)) event.preventDefault();
    else onClick?.();
  }
  return <button aria-disabled={isBusy} onClick={handleClick} {...buttonProps} />;
}
