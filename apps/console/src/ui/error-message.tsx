import { describeError } from '../api/describe-error';

// A shortcut can cause an error anywhere on a long page.
function scrollIntoView(element: HTMLElement | null) {
  element?.scrollIntoView({ block: 'nearest' });
}

export function ErrorMessage({ error, id }: { error: Error | null; id?: string }) {
  if (!error) return null;
  return (
    <p ref={scrollIntoView} id={id} role="alert" className="error">
      {describeError(error)}
    </p>
  );
}
