import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoilerRow } from '@/components/boilers/boiler-row';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { IconButton } from '@/components/ui/icon-button';
import { MessageState } from '@/components/ui/message-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/components/ui/theme';
import { useBoilerSearch } from '@/hooks/catalogue/use-boiler-search';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { formatCount } from '@/utils/text/format-count';
import { ManufacturerFilter } from './manufacturer-filter';

interface BoilerSearchProps {
  initialQuery?: string;
  /** Searches this make only, with no filter. */
  fixedManufacturer?: string;
  /** A button shown when nothing matches. */
  emptyAction?: ReactNode;
  onSelect: (boilerModel: BoilerModel) => void;
}

function formatResultCount(shownCount: number, totalCount: number): string {
  return shownCount < totalCount
    ? `Showing ${shownCount} of ${totalCount} – keep typing`
    : formatCount(totalCount, 'boiler');
}

/** The search box, the manufacturer filter and the results. It fills a Screen that does not scroll. */
export function BoilerSearch({
  initialQuery = '',
  fixedManufacturer,
  emptyAction,
  onSelect,
}: BoilerSearchProps): ReactElement {
  const [query, setQuery] = useState(initialQuery);
  const [manufacturer, setManufacturer] = useState(fixedManufacturer ?? null);
  const searchQuery = useBoilerSearch(query, manufacturer);
  const { boilerModels = [], totalCount = 0, suggestedQuery = null } = searchQuery.data ?? {};

  return (
    <>
      <View style={styles.searchBox}>
        <TextField
          label="Search boilers"
          placeholder="Name or GC number"
          autoFocus
          autoCapitalize="none"
          returnKeyType="search"
          value={query}
          accessory={query !== '' && <IconButton icon="close" label="Clear search" onPress={() => setQuery('')} />}
          onChangeText={setQuery}
        />
      </View>
      <CardList
        items={boilerModels}
        scrollResetKey={query}
        renderCard={(boilerModel) => <BoilerRow boilerModel={boilerModel} onSelect={onSelect} />}
        header={
          <>
            {fixedManufacturer === undefined && <ManufacturerFilter value={manufacturer} onChange={setManufacturer} />}
            {totalCount > 0 && (
              <AppText variant="label" color="secondaryText" aria-live="polite">
                {formatResultCount(boilerModels.length, totalCount)}
              </AppText>
            )}
          </>
        }
        emptyState={
          searchQuery.isSuccess ? (
            <MessageState icon="magnify-close" title="No boiler found – check GC number">
              {suggestedQuery !== null && (
                <Button
                  variant="primary"
                  label={`Did you mean “${suggestedQuery}”?`}
                  onPress={() => setQuery(suggestedQuery)}
                />
              )}
              {emptyAction}
            </MessageState>
          ) : (
            <QueryFallback query={searchQuery} errorTitle="Couldn't search the catalogue" />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchBox: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
});
