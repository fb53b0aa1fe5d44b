import { useState, type ReactNode } from 'react';
import ImageRow from '@/components/ui/ImageRow';
import QueryList from '@/components/ui/QueryList';
import SearchField from '@/components/ui/SearchField';
import { useTitleSearch } from '@/hooks/use-catalogue';
import { useSettledValue } from '@/hooks/use-settled-value';
import type { TitleSummary } from '@/types/titles';

interface TitleChoicesProps {
  onPick(title: TitleSummary): void;
}

export default function TitleChoices({ onPick }: TitleChoicesProps): ReactNode {
  const [text, setText] = useState('');
  const titles = useTitleSearch(useSettledValue(text), undefined);
  return (
    <>
      <SearchField label="Search titles" value={text} onChangeText={setText} />
      <QueryList
        query={titles}
        empty={{ icon: 'magnify', title: 'No titles found', detail: 'Try another name.' }}
        pairsUp
        keyExtractor={(title) => title.id}
        renderItem={({ item }) => (
          <ImageRow
            imageUrl={item.coverUrl}
            title={item.name}
            detail={item.genres.join(' · ')}

            onPress={() => onPick(item)}
          />
        )}
      />
    </>
  );
}
