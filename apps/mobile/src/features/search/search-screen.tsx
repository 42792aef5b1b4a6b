import { countCharacters } from '@penpal/contract';
import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useApiPages } from '../../api/queries';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { Screen, ScreenBody, ScreenHeader } from '../../ui/screen';
import { FixedBar } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { layoutStyles, space } from '../../ui/theme';
import { SearchResultCard } from './search-result-card';

export function SearchScreen() {
  const { text: searchedText = '' } = useLocalSearchParams<{ text?: string }>();
  const [text, setText] = useState(searchedText);
  const hasSearched = countCharacters(searchedText) > 0;
  // Results are not kept, so that the device holds no passage from a letter that is hidden later.
  const query = useApiPages(
    'searchLetters',
    { text: searchedText },
    { enabled: hasSearched, gcTime: 0 },
  );

  function submitSearch() {
    Keyboard.dismiss();
    router.setParams({ text });
  }

  return (
    <Screen>
      <ScreenHeader title="Search your letters" backHref="/mailbox" />
      <FixedBar>
        <Row
          gap="sm"
          style={[layoutStyles.content, { alignItems: 'flex-end', paddingBottom: space.xs }]}
        >
          <View style={layoutStyles.fill}>
            <TextField
              label="Words to find"
              autoFocus={!hasSearched}
              returnKeyType="search"
              value={text}
              onChangeText={setText}
              onSubmitEditing={submitSearch}
            />
          </View>
          <Button label="Search" onPress={submitSearch} />
        </Row>
      </FixedBar>
      {hasSearched ? (
        <PagedList
          key={searchedText}
          query={query}
          estimatedItemSize={130}
          emptyState={
            <EmptyState
              glyph={Search}
              title="No letter has those words"
              message="Try fewer words, or part of one."
            />
          }
          renderItem={(result) => <SearchResultCard result={result} />}
        />
      ) : (
        <ScreenBody>
          <EmptyState
            glyph={Search}
            title="What was that book called?"
            message="Search everything you have sent and received, in any language."
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
