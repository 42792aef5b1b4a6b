import { Platform } from 'react-native';
import { useServiceInfo } from '../../api/use-service-info';

/** Whether the server can send notifications to this platform. */
export function useHasPush(): boolean {
  return useServiceInfo()?.pushPlatforms.includes(Platform.OS) ?? false;
}
