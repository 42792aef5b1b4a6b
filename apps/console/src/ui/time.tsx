import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

const timeFormat = 'd MMM yyyy, HH:mm';

export function AbsoluteTime({ value }: { value: string }) {
  return <time dateTime={value}>{format(value, timeFormat)}</time>;
}

export function RelativeTime({ value }: { value: string }) {
  return (
    <time dateTime={value} title={format(value, timeFormat)}>
      {formatDistanceToNowStrict(value, { addSuffix: true })}
    </time>
  );
}
