import { Stack } from 'expo-router';
import { useContext } from 'react';
import { StageContext } from './stage';

export function RootNavigator() {
  const stage = useContext(StageContext);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={stage === 'signed-out'}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'age-gate'}>
        <Stack.Screen name="age" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'profile-setup'}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'member'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
    </Stack>
  );
}
