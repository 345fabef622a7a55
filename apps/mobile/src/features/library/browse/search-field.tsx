import { searchIndexOf } from '@coach/core/library/search-index';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { getCatalogue } from '@/media/catalogue';
import { Field } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { useLayout } from '@/ui/layout';

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: Props): ReactNode {
  const { largeText } = useLayout();
  return (
    <Field
      labelHidden
      label="Search workouts or moves"
      placeholder={largeText ? 'Search' : 'Search workouts or moves'}
      role="searchbox"
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={query}
      onFocus={() => searchIndexOf(getCatalogue())}
      onChangeText={onChange}
      trailing={
        query !== '' && (
          <IconButton icon={X} variant="bare" label="Clear search" onPress={() => onChange('')} />
        )
      }
    />
  );
}
