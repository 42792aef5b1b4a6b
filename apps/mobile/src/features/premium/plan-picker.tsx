import type { PremiumProductId } from '@penpal/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { View } from 'react-native';
import type { Plan } from '../../services/purchase-provider';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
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
  price: { flexGrow: 1, alignItems: 'flex-end' },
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
            <Row gap="xs" isWrapping style={layoutStyles.fill}>
              <View style={layoutStyles.shrink}>
                <Text variant="heading">{formatPeriod(plan.period)}</Text>
                {introOffer !== null && (
                  <Text variant="caption" color="moss">
                    {introOffer}
                  </Text>
                )}
              </View>
              <View style={styles.price}>
                <Text variant="heading">{plan.price}</Text>
                <Text variant="caption" color="pencil">
                  {formatFrequency(plan.period)}
                </Text>
              </View>
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}
