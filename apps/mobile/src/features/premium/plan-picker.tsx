import type { PremiumProductId } from '@penpal/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { View } from 'react-native';
import type { Plan } from '../../services/purchase-provider';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, layoutStyles, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { describeCharges, describeIntroOffer, formatFrequency, formatPeriod } from './plan-text';

interface PlanPickerProps {
  plans: Plan[];
  selectedId: PremiumProductId;
  onSelect: (id: PremiumProductId) => void;
}

const useStyles = createStyles((colors) => ({
  plan: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.paper,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  selectedPlan: { borderColor: colors.wax },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));

export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps) {
  const styles = useStyles();
  return (
    <Column gap="sm" role="radiogroup" aria-label="Plans">
      {plans.map((plan) => {
        const isSelected = plan.id === selectedId;
        const introOffer = describeIntroOffer(plan);
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatPeriod(plan.period)}: ${describeCharges(plan)}`}
            onPress={() => onSelect(plan.id)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <Icon
              glyph={isSelected ? CircleDot : Circle}
              color={isSelected ? 'wax' : 'pencil'}
              size={24}
            />
            <View style={layoutStyles.fill}>
              <View style={styles.priceLine}>
                <Text variant="heading">{formatPeriod(plan.period)}</Text>
                <Text variant="heading">{plan.price}</Text>
              </View>
              <View style={styles.priceLine}>
                <Text variant="caption" color="moss">
                  {introOffer}
                </Text>
                <Text variant="caption" color="pencil">
                  {formatFrequency(plan.period)}
                </Text>
              </View>
            </View>
          </Touchable>
        );
      })}
    </Column>
  );
}
