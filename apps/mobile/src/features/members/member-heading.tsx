import type { MemberSummary } from '@penpal/contract';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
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

/** With less room than this, as under large text, the name moves below the stamp. */
const minNameWidth = 100;

/** A member's stamp, name and country. */
export function MemberHeading({ member, stampWidth = 52, detail, children }: MemberHeadingProps) {
  const minWidth = minNameWidth * useWindowDimensions().fontScale;
  return (
    <Row>
      <Row isWrapping style={layoutStyles.fill}>
        <Stamp member={member} width={stampWidth} />
        <View style={{ flex: 1, minWidth }}>
          <Text variant="heading" maxFontSizeMultiplier={1.5} style={{ textAlign: 'left' }}>
            {member.displayName}
          </Text>
          {member.country !== null && (
            <Text variant="postmark" color="pencil">
              {getCountryName(member.country)}
            </Text>
          )}
          {detail !== undefined && (
            <Text variant="caption" color="pencil">
              {detail}
            </Text>
          )}
        </View>
      </Row>
      {children}
    </Row>
  );
}
