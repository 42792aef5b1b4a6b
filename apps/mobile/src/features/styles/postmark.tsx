import { envelopeSize, postmarkArea } from '@penpal/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { getCountryName } from '../../ui/catalogue-names';
import { fonts } from '../../ui/theme';

export interface PostmarkDetails {
  country: string | null;
  sentAt: string;
}

interface PostmarkProps extends PostmarkDetails {
  color: string;
  labelColor?: string;
}

const letteringRadius = 17.2;
const maxLetteringDegrees = 320;
const maxDegreesPerLetter = 16;
const fontSizePerDegree = 0.48;
const cancellationLines = [3, 7.5, 12, 16.5].map((y) => `M25 ${y}q5-3 10 0t10 0t10 0t8 0`).join('');

/** Covers an envelope, and cancels its stamp with the sender's country around the date. */
export function Postmark({ country, sentAt, color, labelColor }: PostmarkProps) {
  const letters = [...(country ? getCountryName(country) : 'Pen Pal Letter').toUpperCase()];
  const degreesPerLetter = Math.min(maxDegreesPerLetter, maxLetteringDegrees / letters.length);
  const date = parseISO(sentAt);
  const textProps = { fill: color, fontFamily: fonts.postmark, textAnchor: 'middle' } as const;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${envelopeSize.width} ${envelopeSize.height}`}
      style={StyleSheet.absoluteFill}
    >
      <G transform={`translate(${postmarkArea.x} ${postmarkArea.y}) rotate(-9)`}>
        {labelColor && <Circle r={postmarkArea.radius + 2} fill={labelColor} />}
        <G fill="none" stroke={color} strokeOpacity={0.65} strokeWidth={0.6}>
          <Circle r={postmarkArea.radius} strokeWidth={1} />
          <Circle r={15} />
          <Circle cy={19.5} r={0.8} />
          <Path d={cancellationLines} />
        </G>
        {letters.map((letter, index) => (
          <SvgText
            key={index}
            {...textProps}
            fontSize={degreesPerLetter * fontSizePerDegree}
            transform={`rotate(${(index - (letters.length - 1) / 2) * degreesPerLetter}) translate(0 ${-letteringRadius})`}
          >
            {letter}
          </SvgText>
        ))}
        <SvgText {...textProps} fontSize={7.2} y={-0.8}>
          {format(date, 'd MMM').toUpperCase()}
        </SvgText>
        <SvgText {...textProps} fontSize={7.2} y={7}>
          {format(date, 'yyyy')}
        </SvgText>
      </G>
    </Svg>
  );
}
