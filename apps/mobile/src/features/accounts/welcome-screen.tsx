import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeRefusal } from '../../api/error-messages';
import { useSession, type SessionEndReason } from '../../api/session';
import { useServices } from '../../services';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Envelope } from '../styles/envelope';
import { AirmailCard } from './airmail-card';
import { AppleSignInButton } from './apple-sign-in-button';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';
import { EntryLayout } from './entry-layout';
import { PolicyLinks } from './policy-links';
import { deleteAttempt, readAttempt } from './sign-in';

const messagesByEndReason: Record<SessionEndReason, string | null> = {
  'signed-out': null,
  expired: 'Please sign in again. Your drafts are still on this device.',
  underage: describeRefusal('underage'),
  deleted: 'Your account has been deleted.',
  'deletion-unconfirmed':
    "We couldn't confirm the deletion. If your profile is still there when you sign in, delete it again.",
};

const styles = StyleSheet.create({
  envelopes: { alignSelf: 'center', marginVertical: space.lg },
  backEnvelope: { position: 'absolute', transform: [{ rotate: '7deg' }] },
  frontEnvelope: { transform: [{ rotate: '-4deg' }] },
});

function Introduction() {
  const [today] = useState(() => new Date().toISOString());
  return (
    <Column>
      <View style={styles.envelopes}>
        <View style={styles.backEnvelope}>
          <Envelope envelopeId="kraft" width={248} />
        </View>
        <View style={styles.frontEnvelope}>
          <Envelope
            envelopeId="par-avion"
            width={248}
            addressee="A future friend"
            postmark={{ country: 'PT', sentAt: today }}
          />
        </View>
      </View>
      <Heading level={1} variant="display" isCentered>
        Pen Pal Letter
      </Heading>
      <Text variant="prose" color="pencil" isCentered>
        Get to know someone slowly, one letter at a time. For adults, and for friendship.
      </Text>
    </Column>
  );
}

export function WelcomeScreen() {
  const { appleSignIn } = useServices();
  const [{ email, attemptId }, setAttempt] = useState<{ email: string; attemptId?: string }>({
    email: '',
  });
  const endMessage = useSession(({ endReason }) => endReason && messagesByEndReason[endReason]);

  useEffect(() => {
    void readAttempt().then((attempt) => attempt && setAttempt(attempt));
  }, []);

  function changeEmail() {
    void deleteAttempt();
    setAttempt({ email });
  }

  if (attemptId) {
    return (
      <EntryLayout>
        <AirmailCard>
          <CodeForm
            attempt={{ email, attemptId }}
            onRequested={setAttempt}
            onChangeEmail={changeEmail}
          />
        </AirmailCard>
      </EntryLayout>
    );
  }
  return (
    <EntryLayout>
      <Introduction />
      {endMessage !== null && <Notice message={endMessage} />}
      <Column>
        <EmailForm initialEmail={email} onRequested={setAttempt} />
        {appleSignIn && <AppleSignInButton appleSignIn={appleSignIn} />}
      </Column>
      <PolicyLinks />
    </EntryLayout>
  );
}
