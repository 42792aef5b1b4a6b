import { router, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailX from 'lucide-react-native/icons/mail-x';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { EntryLayout } from '../accounts/entry-layout';

export function NotFoundScreen() {
  return (
    <EntryLayout>
      <EmptyState
        glyph={MailX}
        title="Not known at this address"
        message="The link may be old or mistyped."
      >
        <Button label="Go to the start" onPress={() => router.replace('/')} />
      </EmptyState>
    </EntryLayout>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <EntryLayout>
      <EmptyState
        glyph={CircleAlert}
        title="Something went wrong"
        message="Your letters and saved drafts are safe."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </EmptyState>
    </EntryLayout>
  );
}
