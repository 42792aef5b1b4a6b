import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Text } from './text';
import { createStyles, paperShadow, radius, space } from './theme';
import { useAnnouncement } from './use-announcement';

const toastDurationMs = 5000;
const tabBarClearance = 88;

const useToast = create<{ message?: string }>(() => ({}));

/** Confirms something that is done. A failure belongs in a Notice, which stays on screen. */
export function showToast(message: string): void {
  useToast.setState({ message });
}

const useStyles = createStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
    boxShadow: paperShadow,
  },
}));

export function ToastHost() {
  const styles = useStyles();
  const toast = useToast();
  useAnnouncement(toast.message);
  useEffect(() => {
    if (!toast.message) return;
    const timer = setTimeout(() => useToast.setState({ message: undefined }), toastDurationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      style={[styles.host, { bottom: useSafeAreaInsets().bottom + tabBarClearance }]}
    >
      {toast.message !== undefined && (
        <View style={styles.toast}>
          <Text color="paper">{toast.message}</Text>
        </View>
      )}
    </View>
  );
}
