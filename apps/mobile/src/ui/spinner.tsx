import { ActivityIndicator } from 'react-native';
import { space, useColors } from './theme';

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={useColors().pencil}
      style={{ margin: space.xxl }}
    />
  );
}
