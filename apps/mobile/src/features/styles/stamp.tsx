import type { MemberSummary } from '@penpal/contract';
import { Image, View } from 'react-native';
import { serverUrl } from '../../api/server-url';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

interface StampProps {
  /** `photoUrl` is a path on the server, or the URI of a photo that is not uploaded yet. */
  member: Pick<MemberSummary, 'id' | 'displayName' | 'photoUrl' | 'isFormer'>;
  width: number;
}

/** A member's portrait. Decorative: their name always stands beside it. */
export function Stamp({ member, width }: StampProps) {
  const { photoUrl } = member;
  const size = { width, height: width * 1.2 };
  return (
    <View
      aria-hidden
      style={[
        size,
        { alignItems: 'center', justifyContent: 'center', backgroundColor: useColors().airmail },
      ]}
    >
      {photoUrl ? (
        <Image
          source={{ uri: photoUrl.startsWith('/') ? serverUrl + photoUrl : photoUrl }}
          style={size}
        />
      ) : (
        <Text variant="title" color="paper">
          {[...member.displayName][0]}
        </Text>
      )}
    </View>
  );
}
