import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { BoilerRow } from '@/components/boilers/boiler-row';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { layoutStyles } from '@/components/ui/layout-styles';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-fallback';
import { SearchField } from '@/components/ui/search-field';
import { useBoilerSearch } from '@/hooks/catalogue/use-boiler-search';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { ManufacturerFilter } from './manufacturer-filter';
import { ResultCount } from './result-count';

interface BoilerSearchProps {
  initialQuery?: string;
  /** Searches this make only, with no filter. */
  fixedManufacturer?: string;
  /** A button shown when nothing matches. */
  emptyAction?: ReactNode;
  onSelect: (boilerModel: BoilerModel) => void;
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
      <SearchField
        label="Search boilers"
        placeholder="Name or GC number"
        autoFocus
        value={query}
        onChangeText={setQuery}
      />
      <CardList
        items={boilerModels}
        scrollResetKey={query}
        renderCard={(boilerModel) => <BoilerRow boilerModel={boilerModel} onSelect={onSelect} />}
        header={
          <>
            {fixedManufacturer === undefined && <ManufacturerFilter value={manufacturer} onChange={setManufacturer} />}
            {totalCount > 0 && <ResultCount shownCount={boilerModels.length} totalCount={totalCount} />}
          </>
        }
        emptyState={
          searchQuery.isSuccess ? (
            // Compact, because the keyboard is open.
            <View style={layoutStyles.column}>
              <Notice icon="magnify-close" message="No boiler found – check GC number" />
              {suggestedQuery !== null && (
                <Button
                  variant="primary"
                  label={`Did you mean “${suggestedQuery}”?`}
                  onPress={() => setQuery(suggestedQuery)}
                />
              )}
              {manufacturer !== null && fixedManufacturer === undefined && (
                <Button label="Search all makes" onPress={() => setManufacturer(null)} />
              )}
              {emptyAction}
            </View>
          ) : (
            <QueryFallback query={searchQuery} errorTitle="Couldn't search the catalogue" />
          )
        }
      />
    </>
  );
}
