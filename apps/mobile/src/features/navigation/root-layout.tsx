import { DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AccountStorageContext, type AccountStorage } from '../../api/account-storage';
import { watchConnectivity } from '../../api/connectivity';
import { useApiQuery } from '../../api/queries';
import { useRefetchAt } from '../../api/use-refetch-at';
import { OfflineBanner } from '../../ui/offline-banner';
import { QueryPlaceholder } from '../../ui/query-placeholder';
import { layoutStyles, space, useColors } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';
import { UiProvider } from '../../ui/ui-provider';
import { useAppFonts } from '../../ui/use-app-fonts';
import { useAccount } from '../accounts/use-account';
import { OwnMemberContext } from '../accounts/use-own-member';
import { useStoredMe } from '../accounts/use-stored-me';
import { RootNavigator } from './root-navigator';
import { getStage, StageContext } from './stage';

void SplashScreen.preventAutoHideAsync();

/** `storage` is null while nobody is signed in. */
function AccountProvider({
  storage,
  children,
}: {
  storage: AccountStorage | null;
  children: ReactNode;
}) {
  const query = useApiQuery('getMe', {}, { enabled: storage !== null });
  const me = storage ? query.data : undefined;
  useStoredMe(storage, me);
  useRefetchAt(query, me?.member?.quota.resetsAt);

  if (storage && !me) {
    return (
      <ScrollView contentContainerStyle={[layoutStyles.content, { paddingVertical: space.xl }]}>
        <QueryPlaceholder query={query} />
      </ScrollView>
    );
  }
  return (
    <AccountStorageContext value={storage}>
      <StageContext value={getStage(me)}>
        <OwnMemberContext value={me?.member ?? null}>{children}</OwnMemberContext>
      </StageContext>
    </AccountStorageContext>
  );
}

export function RootLayout() {
  const colors = useColors();
  const account = useAccount();
  const isReady = useAppFonts() && !account.isLoading;

  useEffect(() => watchConnectivity(), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.desk } }}
    >
      <SafeAreaView
        role="main"
        edges={['top', 'left', 'right']}
        style={{ flex: 1, backgroundColor: colors.desk }}
      >
        <StatusBar style="auto" />
        <OfflineBanner />
        {isReady && (
          <AccountProvider storage={account.storage}>
            <UiProvider>
              <RootNavigator />
            </UiProvider>
          </AccountProvider>
        )}
        <ToastHost />
      </SafeAreaView>
    </ThemeProvider>
  );
}
