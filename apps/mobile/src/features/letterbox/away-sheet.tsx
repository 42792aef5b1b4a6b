import { limits } from '@penpal/contract';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { formatDay } from '../../ui/dates';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';

const dayCountsByLabel = {
  'A week': 7,
  'Two weeks': 14,
  'A month': 30,
  'Two months': 61,
  'Three months': 91,
  'Six months': 182,
};

export function AwaySheet({
  onConfirm,
  onClose,
}: {
  onConfirm: (returnDate: string) => void;
  onClose: () => void;
}) {
  const [today] = useState(() => new Date());
  const [dayCount, setDayCount] = useState(7);
  const returnDate = format(addDays(today, dayCount), 'yyyy-MM-dd');
  return (
    <ConfirmSheet
      title="When will you be back?"
      message="Your pen pals see the date. New requests pause until then, and start again by themselves."
      confirmLabel="Set return date"
      onConfirm={() => onConfirm(returnDate)}
      onClose={onClose}
    >
      <Row role="radiogroup" aria-label="Time away" gap="sm" isWrapping>
        {Object.entries(dayCountsByLabel).map(([label, count]) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={count === dayCount}
            onPress={() => setDayCount(count)}
          />
        ))}
      </Row>
      <Row>
        <IconButton
          label="A day earlier"
          glyph={Minus}
          isDisabled={dayCount <= 1}
          onPress={() => setDayCount(dayCount - 1)}
        />
        <Text aria-live="polite" variant="heading" isCentered style={layoutStyles.fill}>
          {formatDay(returnDate)}
        </Text>
        <IconButton
          label="A day later"
          glyph={Plus}
          isDisabled={dayCount >= limits.maxAwayDays}
          onPress={() => setDayCount(dayCount + 1)}
        />
      </Row>
    </ConfirmSheet>
  );
}
