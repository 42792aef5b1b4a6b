import type { EnvelopeId } from '@penpal/contract';
import Svg, { Path, Rect } from 'react-native-svg';

interface EnvelopeProps {
  envelopeId: EnvelopeId;
  width: number;
  /** The name written on the envelope. */
  addressee?: string;
  postmark?: { country: string | null; sentAt: string };
}

/** A sealed envelope. Decorative: the control around it carries the accessible name. */
export function Envelope({ envelopeId, width }: EnvelopeProps) {
  return (
    <Svg aria-hidden width={width} height={width * 0.64} viewBox="0 0 100 64">
      <Rect width={100} height={64} fill={envelopeId === 'kraft' ? '#C9A677' : '#F7F1E3'} />
      <Path d="M0 0 50 36 100 0" fill="none" stroke="#857C6C" strokeWidth={0.4} />
    </Svg>
  );
}
