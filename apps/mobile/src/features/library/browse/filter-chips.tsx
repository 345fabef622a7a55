import { CATEGORIES, LEVELS } from '@coach/core/catalogue/terms';
import { DURATION_BANDS, type DurationBand, type Filters } from '@coach/core/library/filters';
import Bars from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toggled } from '@/profile/toggled';
import { useRecords } from '@/store/use-records';
import { Button } from '@/ui/button';
import { CATEGORY_LOOK } from '@/ui/category';
import { Chip } from '@/ui/chip';
import { LEVEL_LABEL } from '@/ui/labels';
import { Inline } from '@/ui/stack';
import { ChoiceChip } from './choice-chip';

const DURATION_LABEL: Record<DurationBand, string> = {
  under_20: 'Under 20 min',
  '20_to_39': '20–39 min',
  '40_and_over': '40 min and over',
};

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
  /** Missing while there is nothing to clear. */
  onClear?: () => void;
}

export function FilterChips({ filters, onChange, onClear }: Props): ReactNode {
  const hasLimits = useRecords(({ fit }) => fit.limits.length > 0);
  const { categories, suitsHer = false } = filters;
  // It shares a line with the two choices, in the room of their icons.
  const offersSuits = hasLimits || suitsHer;
  return (
    <Inline wrap gap={8} role="group" aria-label="Filters">
      <Inline wrap gap={8} style={styles.categories}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={CATEGORY_LOOK[category].label}
            category={category}
            selected={categories.includes(category)}
            onPress={() => onChange({ ...filters, categories: toggled(categories, category) })}
          />
        ))}
      </Inline>
      <Inline wrap gap={8} style={styles.others}>
        <ChoiceChip
          name="Duration"
          icon={offersSuits ? undefined : Clock}
          options={DURATION_BANDS}
          labels={DURATION_LABEL}
          value={filters.duration}
          onChange={(duration) => onChange({ ...filters, duration })}
        />
        <ChoiceChip
          name="Level"
          icon={offersSuits ? undefined : Bars}
          options={LEVELS}
          labels={LEVEL_LABEL}
          value={filters.level}
          onChange={(level) => onChange({ ...filters, level })}
        />
        {offersSuits && (
          <Chip
            label="Suits me"
            selected={suitsHer}
            onPress={() => onChange({ ...filters, suitsHer: !suitsHer })}
          />
        )}
        {onClear && <Button variant="quiet" label="Clear filters" onPress={onClear} />}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  categories: { width: '100%', maxWidth: 400 },
  others: { maxWidth: '100%' },
});
