import { useState, type ReactElement, type ReactNode } from 'react';
import { BoilerRow } from '@/components/boilers/boiler-row';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { MessageState } from '@/components/ui/message-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { SearchField } from '@/components/ui/search-field';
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
