import type { MemberSummary } from '@penpal/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getCountryName } from '../../ui/catalogue-names';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { Stamp } from '../styles/stamp';

interface MemberHeadingProps {
  member: MemberSummary;
  stampWidth?: number;
  /** A line under the country. */
  detail?: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** A member's stamp, name and country. */
export function MemberHeading({ member, stampWidth = 52, detail, children }: MemberHeadingProps) {
  return (
    <Row>
      <Stamp member={member} width={stampWidth} />
      <View style={layoutStyles.fill}>
        <Text variant="heading" numberOfLines={2} style={{ textAlign: 'left' }}>
          {member.displayName}
        </Text>
        {member.country !== null && (
          <Text variant="postmark" color="pencil" numberOfLines={1}>
            {getCountryName(member.country)}
          </Text>
        )}
        {detail !== undefined && (
          <Text variant="caption" color="pencil">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}
